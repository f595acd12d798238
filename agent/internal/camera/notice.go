package camera

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"strings"
	"time"
	"unicode"

	"hostdeck/agent/internal/oscommand"
)

const (
	noticeTitle   = "Hostdeck"
	noticeSeconds = "5"
	noticeTimeout = 20 * time.Second
	queryTimeout  = 5 * time.Second
	maxNameLength = 60
	// zenityTimeoutExitCode means that the dialog stayed open for its whole time.
	zenityTimeoutExitCode = 5
)

// The dialog has no default button, so that a key press in another app cannot dismiss it.
// A notification is not enough: macOS hides it without an error if notifications are off.
const macOSDialogScript = `on run argv
	activate
	display dialog (item 2 of argv) with title (item 1 of argv) with icon caution ` +
	`buttons {"Don’t Allow", "Take Photo"} cancel button 1 giving up after ` + noticeSeconds + `
end run`

var (
	errDeclined     = errors.New("the person at the computer declined")
	errScreenLocked = errors.New("the lock screen would cover the notice")
)

// formatNotice puts the fixed sentence first and the name on one line, so that no display name
// can push the sentence out of view or reverse it.
func formatNotice(requesterName string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character) {
			return ' '
		}
		return character
	}, requesterName)
	name := strings.Join(strings.Fields(visible), " ")
	if name == "" {
		name = "someone with access to this computer"
	}
	return fmt.Sprintf("The camera takes a photo in %s seconds.\n\nRequested by %.*s.", noticeSeconds, maxNameLength, name)
}

func showMacOSNotice(ctx context.Context, message string) error {
	console, err := oscommand.Run(ctx, queryTimeout, "ioreg", "-n", "Root", "-d", "1", "-w", "0")
	if err != nil {
		return err
	}
	if strings.Contains(console, `"IOConsoleLocked" = Yes`) || strings.Contains(console, `"CGSSessionScreenIsLocked"=Yes`) {
		return errScreenLocked
	}
	// Declaring user activity wakes the display.
	if _, err := oscommand.Run(ctx, queryTimeout, "caffeinate", "-u", "-t", "1"); err != nil {
		return err
	}
	_, err = oscommand.Run(ctx, noticeTimeout, "osascript", "-e", macOSDialogScript, "--", noticeTitle, message)
	// AppleScript reports the cancel button as error -128.
	if err != nil && strings.Contains(err.Error(), "(-128)") {
		return errDeclined
	}
	return err
}

func showLinuxNotice(ctx context.Context, message string) error {
	lockedHint, err := oscommand.Run(ctx, queryTimeout, "loginctl", "show-session", "auto", "--property=LockedHint", "--value")
	if err != nil {
		return err
	}
	if strings.TrimSpace(lockedHint) == "yes" {
		return errScreenLocked
	}
	// Exit code 1 means both "declined" and "no display", so both count as a failed notice.
	_, err = oscommand.Run(ctx, noticeTimeout, "zenity", "--question", "--no-markup", "--default-cancel",
		"--title="+noticeTitle, "--text="+message, "--ok-label=Take Photo", "--cancel-label=Don’t Allow", "--timeout="+noticeSeconds)
	if exitError, ok := errors.AsType[*exec.ExitError](err); ok && exitError.ExitCode() == zenityTimeoutExitCode {
		return nil
	}
	return err
}
