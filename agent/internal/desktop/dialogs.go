package desktop

import (
	"context"
	"errors"
	"path/filepath"
	"strings"
	"time"

	"hostdeck/agent/internal/oscommand"
)

// ErrCancelled reports that the user dismissed a dialog, or left it unanswered for dialogTimeout.
var ErrCancelled = errors.New("dialog cancelled")

const (
	dialogTimeout = 30 * time.Minute
	// userCancelledSuffix ends osascript's error message after a click on Cancel.
	userCancelledSuffix = "(-128)"
)

// ShowNotification posts a banner to Notification Center.
func ShowNotification(ctx context.Context, title, body string) error {
	_, err := runAppleScript(ctx, commandTimeout,
		[]string{"display notification (item 2 of argv) with title (item 1 of argv)"}, title, body)
	return err
}

// ShowMessage shows an alert and returns when the user has dismissed it.
func ShowMessage(ctx context.Context, title, message string) error {
	_, err := showDialog(ctx, "display alert (item 1 of argv) message (item 2 of argv)", title, message)
	return err
}

// AskConfirmation returns nil if the user clicks the button named confirmLabel.
func AskConfirmation(ctx context.Context, title, message, confirmLabel string) error {
	_, err := showDialog(ctx, `display alert (item 1 of argv) message (item 2 of argv) `+
		`buttons {"Cancel", item 3 of argv} cancel button 1 default button 2`, title, message, confirmLabel)
	return err
}

// AskText returns the line that the user enters, without surrounding spaces.
func AskText(ctx context.Context, prompt, initialText string) (string, error) {
	text, err := showDialog(ctx, `text returned of (display dialog (item 1 of argv) `+
		`default answer (item 2 of argv) with title "Hostdeck")`, prompt, initialText)
	return strings.TrimSpace(text), err
}

// AskChoice returns the element of choices that the user selects.
func AskChoice(ctx context.Context, prompt string, choices []string) (string, error) {
	// Unlike the other dialogs, choose from list answers Cancel with false.
	return showDialog(ctx, `set selectedItems to choose from list (rest of argv) with prompt (item 1 of argv) with title "Hostdeck"
if selectedItems is false then error number -128
item 1 of selectedItems`, append([]string{prompt}, choices...)...)
}

// ChooseFile returns the path of the file or bundle that the user selects.
func ChooseFile(ctx context.Context, prompt string) (string, error) {
	return choosePath(ctx, "POSIX path of (choose file with prompt (item 1 of argv))", prompt)
}

// ChooseDirectory returns the path of the directory that the user selects.
func ChooseDirectory(ctx context.Context, prompt string) (string, error) {
	return choosePath(ctx, "POSIX path of (choose folder with prompt (item 1 of argv))", prompt)
}

func choosePath(ctx context.Context, source, prompt string) (string, error) {
	path, err := showDialog(ctx, source, prompt)
	if err != nil {
		return "", err
	}
	return filepath.Clean(path), nil // The path of a directory or bundle ends with a slash.
}

func showDialog(ctx context.Context, source string, arguments ...string) (string, error) {
	// Without activate, the dialog opens behind the frontmost app.
	statements := append([]string{"activate"}, strings.Split(source, "\n")...)
	result, err := runAppleScript(ctx, dialogTimeout, statements, arguments...)
	if err != nil && (strings.HasSuffix(err.Error(), userCancelledSuffix) || errors.Is(err, context.DeadlineExceeded)) {
		return "", ErrCancelled
	}
	return result, err
}

// runAppleScript runs statements with arguments bound to argv, and returns the last one's value.
func runAppleScript(ctx context.Context, timeout time.Duration, statements []string, arguments ...string) (string, error) {
	options := []string{"-e", "on run argv"}
	for _, statement := range statements {
		options = append(options, "-e", statement)
	}
	options = append(options, "-e", "end run", "--")
	output, err := oscommand.Run(ctx, timeout, "osascript", append(options, arguments...)...)
	return strings.TrimSuffix(output, "\n"), err
}
