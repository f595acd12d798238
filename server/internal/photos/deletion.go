package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

const (
	// EventDeleted tells UserID that the photo ID is gone.
	EventDeleted events.Kind = "photo_deleted"
	// FailedRequestRetention is the age at which a request without an image is deleted.
	FailedRequestRetention = 7 * 24 * time.Hour
)

// Delete removes a photo with its file. The agent's claim or upload for it is then refused.
func (s *Service) Delete(ctx context.Context, ownerID string, photo protocol.Photo) error {
	if _, err := s.DB.Exec(ctx, `DELETE FROM commands WHERE id = $1`, photo.ID); err != nil {
		return fmt.Errorf("delete photo %s: %w", photo.ID, err)
	}
	s.tryRemoveDeletedFiles(ctx)

	event := events.Event{Kind: EventDeleted, MachineID: photo.MachineID, ID: photo.ID, UserID: ownerID}
	s.Bus.Publish(event)
	if photo.RequestedBy != nil && *photo.RequestedBy != ownerID {
		event.UserID = *photo.RequestedBy
		s.Bus.Publish(event)
	}
	return nil
}

// HandleMachineDeletion removes a machine's files as soon as its deletion has committed.
func (s *Service) HandleMachineDeletion(ctx context.Context, tx *postgres.Tx, _ string) error {
	tx.AfterCommit(func() { s.tryRemoveDeletedFiles(ctx) })
	return nil
}

// AnonymizeRequester removes a user's name from the photos that they requested.
func (s *Service) AnonymizeRequester(ctx context.Context, tx *postgres.Tx, userID string) error {
	_, err := tx.Exec(ctx, `
		UPDATE commands SET message = jsonb_set(message, '{photo,requesterName}', to_jsonb($2::text))
		WHERE requested_by = $1 AND kind = 'photo'`, userID, deletedRequesterName)
	return err
}

// DeleteFailedRequests enforces FailedRequestRetention.
func (s *Service) DeleteFailedRequests(ctx context.Context) error {
	_, err := s.DB.Exec(ctx, `DELETE FROM commands WHERE kind = 'photo' AND state <> 'succeeded' AND finished_at < $1`,
		s.Clock.Now().Add(-FailedRequestRetention))
	return err
}

// RemoveDeletedFiles removes the files of deleted photos. A file that cannot be removed stays queued.
func (s *Service) RemoveDeletedFiles(ctx context.Context) error {
	queuedIDs, err := postgres.QueryRows(ctx, s.DB, pgx.RowTo[string], `SELECT id FROM deleted_photos`)
	if err != nil || len(queuedIDs) == 0 {
		return err
	}
	var removedIDs []string
	var removeErr error
	for _, id := range queuedIDs {
		if err := os.Remove(s.getPath(id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			removeErr = err
			continue
		}
		removedIDs = append(removedIDs, id)
	}
	_, err = s.DB.Exec(ctx, `DELETE FROM deleted_photos WHERE id = ANY($1)`, removedIDs)
	return errors.Join(removeErr, err)
}

// RenderDeleted converts EventDeleted for a phone.
func RenderDeleted(_ context.Context, event events.Event, _ access.Grant) (*protocol.PhoneEvent, error) {
	return &protocol.PhoneEvent{PhotoDeleted: &protocol.ResourceReference{ID: event.ID}}, nil
}

// tryRemoveDeletedFiles only logs a failure, because a sweep repeats the removal.
func (s *Service) tryRemoveDeletedFiles(ctx context.Context) {
	if err := s.RemoveDeletedFiles(ctx); err != nil {
		s.Logger.WarnContext(ctx, "removing photo files failed", "error", err)
	}
}
