// Package photos requests camera photos from agents and stores the uploaded images.
package photos

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/paging"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// MaxPerMachine limits the stored photos and unfinished requests of one machine together.
	MaxPerMachine = 200

	timeLimit            = 2 * time.Minute
	deletedRequesterName = "Deleted account"
)

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB        *postgres.DB
	Bus       *events.Bus
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Commands  *commands.Service
	Machines  *machines.Service
	Directory string // Shared by all replicas.
}

// Service stores each photo as a command, and its image as a file named after the command's id.
type Service struct {
	Dependencies
}

// NewService creates the photo directory if it is missing.
func NewService(dependencies Dependencies) (*Service, error) {
	if err := os.MkdirAll(dependencies.Directory, 0o700); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	return &Service{dependencies}, nil
}

// Request queues a photo. The agent's on-screen notice names the user of grant.
func (s *Service) Request(ctx context.Context, grant access.Grant, idempotencyKey *string) (protocol.Photo, error) {
	info, err := s.Machines.GetInfo(ctx, grant.MachineID)
	if err != nil {
		return protocol.Photo{}, err
	}
	if !info.PhotosEnabled {
		return protocol.Photo{}, problem.New(protocol.ProblemCodePhotosDisabled, "remote photos are switched off on the computer")
	}

	var requesterName string
	var photoCount int
	err = s.DB.QueryRow(ctx, `
		SELECT display_name, (SELECT count(*) FROM commands
			WHERE machine_id = $2 AND kind = 'photo' AND state NOT IN ('failed', 'expired')
				AND (requested_by = $1 AND idempotency_key = $3) IS NOT TRUE)
		FROM users WHERE id = $1`, grant.UserID, grant.MachineID, idempotencyKey).Scan(&requesterName, &photoCount)
	if err != nil {
		return protocol.Photo{}, fmt.Errorf("read requester name and photo count: %w", err)
	}
	if photoCount >= MaxPerMachine {
		return protocol.Photo{}, problem.Newf(protocol.ProblemCodeLimitExceeded, "a machine can have %d photos", MaxPerMachine)
	}

	command, err := s.Commands.Enqueue(ctx, commands.Request{
		Kind:           commands.KindPhoto,
		Grant:          grant,
		IdempotencyKey: idempotencyKey,
		Message:        protocol.Command{Photo: &protocol.PhotoCommand{RequesterName: requesterName}},
		TimeLimit:      timeLimit,
	})
	if err != nil {
		return protocol.Photo{}, err
	}
	return buildPhoto(command), nil
}

// Get returns a photo without authorizing the caller.
func (s *Service) Get(ctx context.Context, id string) (protocol.Photo, error) {
	command, err := s.Commands.Get(ctx, commands.KindPhoto, id)
	if err != nil {
		return protocol.Photo{}, err
	}
	return buildPhoto(command), nil
}

// List returns one page of the photos that grant may see, newest first.
func (s *Service) List(ctx context.Context, grant access.Grant, page paging.Page) (protocol.PhotoList, error) {
	list := protocol.PhotoList{Items: []protocol.Photo{}}
	if !grant.Allows(access.Photo) {
		return list, nil
	}
	filter := commands.Filter{Kind: commands.KindPhoto, MachineID: grant.MachineID}
	if !grant.IsOwner() {
		filter.RequestedBy = grant.UserID
	}
	found, nextCursor, err := s.Commands.List(ctx, filter, page)
	for _, command := range found {
		list.Items = append(list.Items, buildPhoto(command))
	}
	list.NextCursor = nextCursor
	return list, err
}

// RenderEvent converts events.KindPhoto for a phone.
func (s *Service) RenderEvent(ctx context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	photo, err := s.Get(ctx, event.ID)
	if err != nil {
		return nil, err
	}
	if !isVisible(photo, grant) {
		return nil, problem.ErrNotFound
	}
	return &protocol.PhoneEvent{Photo: &photo}, nil
}

func isVisible(photo protocol.Photo, grant access.Grant) bool {
	isRequester := photo.RequestedBy != nil && *photo.RequestedBy == grant.UserID
	return grant.IsOwner() || (isRequester && grant.Allows(access.Photo))
}

func buildPhoto(command commands.Command) protocol.Photo {
	photo := protocol.Photo{
		ID:              command.ID,
		Version:         command.Version,
		MachineID:       command.MachineID,
		RequestedBy:     command.RequestedBy,
		RequestedByName: deletedRequesterName,
		State:           command.State,
		Failure:         (*protocol.CommandFailure)(command.Reason),
		At:              command.CreatedAt,
	}
	if command.RequestedByName != nil {
		photo.RequestedByName = *command.RequestedByName
	}
	if command.State == protocol.RunStateSucceeded {
		// A request can wait for minutes; a photo carries the time at which it was taken.
		photo.At = *command.FinishedAt
		photo.ImageURI = new("/photos/" + command.ID + "/image")
	}
	return photo
}
