package sockets

import (
	"encoding/json"

	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/runs"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

// decodeAgentMessage returns a refusal for an invalid message, together with the part that was
// decoded, so that an invalid report can still be acknowledged.
func decodeAgentMessage(data []byte) (protocol.AgentMessage, error) {
	var message protocol.AgentMessage
	if err := decodeMessage(data, &message); err != nil {
		return message, err
	}
	for _, id := range listIDs(message) {
		if !ids.IsValid(id) {
			return message, problem.Newf(protocol.ProblemCodeInvalidRequest, "id %.40q is not a UUID", id)
		}
	}
	return message, nil
}

func decodeMessage(data []byte, pointer any) error {
	err := json.Unmarshal(data, pointer)
	if err == nil {
		err = validation.SanitizeMessage(pointer)
	}
	if err != nil {
		return problem.Newf(protocol.ProblemCodeInvalidRequest, "invalid message: %.200s", err)
	}
	return nil
}

func listIDs(message protocol.AgentMessage) (found []string) {
	if message.Claim != nil {
		found = append(found, message.Claim.ID)
	}
	if message.Run != nil {
		found = append(found, message.Run.ID)
	}
	if message.TestProgress != nil {
		found = append(found, message.TestProgress.ID)
	}
	if message.Result != nil {
		found = append(found, message.Result.ID)
	}
	if message.Alert != nil {
		found = append(found, message.Alert.ID)
	}
	return found
}

// getAck returns the acknowledgment that the agent awaits for message, or nil.
func getAck(message protocol.AgentMessage) *protocol.ResourceReference {
	switch {
	case message.Run != nil && (runs.IsFinal(message.Run.State) || !message.Run.State.Valid()):
		return &protocol.ResourceReference{ID: message.Run.ID}
	case message.Result != nil:
		return &protocol.ResourceReference{ID: message.Result.ID}
	case message.Alert != nil:
		return &protocol.ResourceReference{ID: message.Alert.ID}
	}
	return nil
}
