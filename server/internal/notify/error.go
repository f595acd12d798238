package notify

import (
	"errors"
	"time"
)

// Error describes a failed delivery.
type Error struct {
	// Reason is text for the user. It holds no operator setting.
	Reason string
	// Permanent is true when a retry cannot succeed.
	Permanent bool
	// RetryAfter is the delay that the receiving service asked for, or zero.
	RetryAfter time.Duration
	// NewAddress replaces the destination's address when it is not empty.
	NewAddress string
	// Cause is the technical detail for the log.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Reason
	}
	return e.Reason + " (" + e.Cause.Error() + ")"
}

func (e *Error) Unwrap() error { return e.Cause }

// ClassifyError returns the *Error in err's chain. Any other error counts as temporary.
func ClassifyError(err error) *Error {
	if failure, ok := errors.AsType[*Error](err); ok {
		return failure
	}
	return &Error{Reason: "The message could not be sent.", Cause: err}
}
