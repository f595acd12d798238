package desktop

import (
	"context"
	"fmt"
	"strings"

	"hostdeck/agent/internal/oscommand"
)

// CopyText puts text on the clipboard.
func CopyText(ctx context.Context, text string) error {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	command := oscommand.New(ctx, "pbcopy")
	command.Stdin = strings.NewReader(text)
	if err := command.Run(); err != nil {
		return fmt.Errorf("run pbcopy: %w", err)
	}
	return nil
}
