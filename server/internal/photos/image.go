package photos

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// MaxImageBytes limits the size of an uploaded JPEG.
	MaxImageBytes = 10 << 20
	// maxImageSide keeps a small file from decoding into more memory than a phone has.
	maxImageSide = 8192
)

// StoreImage checks the image of a machine's running photo command, stores it and ends the command.
// A repeated upload succeeds and keeps the first image.
func (s *Service) StoreImage(ctx context.Context, machineID, id string, image io.Reader) error {
	photo, err := s.Get(ctx, id)
	switch {
	case err != nil:
		return err
	case photo.MachineID != machineID:
		return problem.ErrNotFound
	case photo.State == protocol.RunStateSucceeded:
		return nil
	}
	content, err := readJPEG(image)
	if err != nil {
		return err
	}

	// The file is written while the row is locked, so a concurrent deletion removes it afterwards,
	// and nobody reads it before the commit.
	return s.DB.InTx(ctx, func(tx *postgres.Tx) error {
		target := commands.Target{Kind: commands.KindPhoto, MachineID: machineID, ID: photo.ID}
		isChanged, err := s.Commands.FinishInTx(ctx, tx, target, commands.Outcome{State: protocol.RunStateSucceeded})
		if err != nil {
			return err
		}
		if !isChanged {
			return problem.ErrNotFound
		}
		return writeFile(s.getPath(photo.ID), content)
	})
}

// OpenImage returns the JPEG of a photo that grant may see. The caller closes it.
func (s *Service) OpenImage(photo protocol.Photo, grant access.Grant) (io.ReadCloser, error) {
	if !isVisible(photo, grant) || photo.ImageURI == nil {
		return nil, problem.ErrNotFound
	}
	file, err := os.Open(s.getPath(photo.ID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, problem.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open image: %w", err)
	}
	return file, nil
}

func (s *Service) getPath(id string) string {
	return filepath.Join(s.Directory, id+".jpg")
}

func readJPEG(image io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(image, MaxImageBytes+1))
	if err != nil {
		return nil, problem.Newf(protocol.ProblemCodeInvalidRequest, "read image: %v", err)
	}
	if len(content) > MaxImageBytes {
		return nil, problem.Newf(protocol.ProblemCodePayloadTooLarge, "image exceeds %d bytes", MaxImageBytes)
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, problem.Field("image", "The photo is not a JPEG image.")
	}
	if max(header.Width, header.Height) > maxImageSide {
		return nil, problem.Field("image", fmt.Sprintf("The photo is wider or taller than %d pixels.", maxImageSide))
	}
	return content, nil
}

// writeFile returns once content is on disk.
func writeFile(path string, content []byte) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return fmt.Errorf("create image: %w", err)
	}
	_, writeErr := file.Write(content)
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write image: %w", err)
	}
	return nil
}
