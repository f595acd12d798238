package sockets

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/api"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// FuzzDecodeAgentMessage requires that whatever is accepted conforms to the contract's snapshot
// and can be stored: PostgreSQL rejects NUL and malformed ids.
func FuzzDecodeAgentMessage(f *testing.F) {
	for _, seed := range []string{
		`{"hello":{"info":{"name":"a\u0000","kind":"laptop","chip":"apple"},"scripts":{"items":[]},"openIds":["x"]}}`,
		`{"snapshot":{"cpuPct":1e308,"tempLevel":"hot","topApps":[{"name":"\ud800","memMb":1}],"battery":{"pct":5}}}`,
		`{"run":{"id":"0195a000-0000-7000-8000-000000000000","source":"phone","state":"failed","startedAt":"0000-01-01T00:00:00+23:00"}}`,
		`{"claim":{"id":"0195a000-0000-7000-8000-000000000000"}}`,
		`{"result":{"id":"","failure":"unknown"}}`,
		`[]`,
	} {
		f.Add([]byte(seed))
	}
	contract, err := api.LoadContract()
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, data []byte) {
		message, err := decodeAgentMessage(data)
		if err != nil {
			require.True(t, problem.IsRefusal(err))
			return
		}
		for _, id := range listIDs(message) {
			require.True(t, ids.IsValid(id))
		}
		encoded, err := json.Marshal(message)
		require.NoError(t, err)
		require.NotContains(t, strings.ReplaceAll(string(encoded), `\\`, ""), `\u0000`)

		if message.Snapshot != nil {
			machines.NormalizeSnapshot(message.Snapshot, ids.New(), time.Now())
			encoded, err = json.Marshal(message.Snapshot)
			require.NoError(t, err)
			var document any
			require.NoError(t, json.Unmarshal(encoded, &document))
			require.NoError(t, contract.Components.Schemas["Snapshot"].Value.VisitJSON(document))
		}
	})
}

func FuzzDecodePhoneMessage(f *testing.F) {
	for _, seed := range []string{`{"token":"a.b.c"}`, `{"watch":{"machineId":null}}`, `{"watch":{"machineId":"\u0000"}}`, `7`} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		var message protocol.PhoneMessage
		if err := decodeMessage(data, &message); err != nil {
			require.True(t, problem.IsRefusal(err))
		} else if message.Watch != nil && message.Watch.MachineID != nil {
			require.NotContains(t, *message.Watch.MachineID, "\x00")
		}
	})
}
