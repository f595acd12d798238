// Package problem defines the domain errors that clients see, by the contract's problem codes.
package problem

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// Error is a refusal: the request, not the server, is at fault. Detail is sent to the client.
type Error struct {
	Code        protocol.ProblemCode
	Detail      string
	FieldErrors []protocol.FieldError
}

// Errors that several packages return.
var (
	ErrNotFound     = New(protocol.ProblemCodeNotFound, "the resource does not exist")
	ErrForbidden    = New(protocol.ProblemCodeForbidden, "the share lacks the required permission")
	ErrUnauthorized = New(protocol.ProblemCodeUnauthorized, "the bearer token is missing, invalid or revoked")
	ErrCodeNotFound = New(protocol.ProblemCodeCodeNotFound, "the code does not exist or has expired")
)

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an Error.
func New(code protocol.ProblemCode, detail string) error {
	return &Error{Code: code, Detail: detail}
}

// Newf returns an Error with a formatted detail.
func Newf(code protocol.ProblemCode, format string, args ...any) error {
	return New(code, fmt.Sprintf(format, args...))
}

// Field returns a validation error for one field. The app shows message to the user.
func Field(field, message string) error {
	return Fields([]protocol.FieldError{{Field: field, Message: message}})
}

// Fields returns a validation error, or nil if fieldErrors is empty.
func Fields(fieldErrors []protocol.FieldError) error {
	if len(fieldErrors) == 0 {
		return nil
	}
	return &Error{
		Code:        protocol.ProblemCodeValidationFailed,
		Detail:      "the request has invalid fields",
		FieldErrors: fieldErrors,
	}
}

// AsRefusal returns the Error that err stands for, or false for a failure of the server.
// A missing row and a reference to a deleted row both stand for ErrNotFound.
func AsRefusal(err error) (*Error, bool) {
	if errors.Is(err, pgx.ErrNoRows) || postgres.IsForeignKeyViolation(err) {
		err = ErrNotFound
	}
	return errors.AsType[*Error](err)
}

// IsRefusal reports whether repeating the operation would give err again.
func IsRefusal(err error) bool {
	_, ok := AsRefusal(err)
	return ok
}

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code protocol.ProblemCode) bool {
	refusal, ok := AsRefusal(err)
	return ok && refusal.Code == code
}
