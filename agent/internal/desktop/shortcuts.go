package desktop

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"hostdeck/agent/internal/oscommand"
)

// ListShortcuts returns the names of the user's shortcuts in the Shortcuts app.
func ListShortcuts(ctx context.Context) ([]string, error) {
	output, err := oscommand.Run(ctx, commandTimeout, "shortcuts", "list")
	if err != nil {
		return nil, fmt.Errorf("cannot read your shortcuts: %w", err)
	}
	return strings.FieldsFunc(output, func(character rune) bool { return character == '\n' }), nil
}

// CheckShortcutExists returns the exact name of the user's shortcut that matches name, ignoring
// surrounding spaces and, unless there is an exact match, letter case.
func CheckShortcutExists(ctx context.Context, name string) (string, error) {
	shortcuts, err := ListShortcuts(ctx)
	if err != nil {
		return "", err
	}
	name = strings.TrimSpace(name)
	if slices.Contains(shortcuts, name) {
		return name, nil
	}
	for _, shortcut := range shortcuts {
		if strings.EqualFold(strings.TrimSpace(shortcut), name) {
			return shortcut, nil
		}
	}
	return "", fmt.Errorf("the Shortcuts app has no shortcut named %q; `shortcuts list` shows their names", name)
}
