package postgres

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsUniqueViolation reports whether err is a violation of a unique index.
func IsUniqueViolation(err error) bool {
	return getErrorCode(err) == pgerrcode.UniqueViolation
}

// IsForeignKeyViolation reports whether err is a reference to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	return getErrorCode(err) == pgerrcode.ForeignKeyViolation
}

// IsTransient reports whether the failed operation can succeed when it is repeated.
func IsTransient(err error) bool {
	var connectError *pgconn.ConnectError
	var networkError net.Error
	code := getErrorCode(err)
	return errors.As(err, &connectError) ||
		errors.As(err, &networkError) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.Canceled) ||
		pgconn.SafeToRetry(err) ||
		code == pgerrcode.ExclusionViolation || // A concurrent transaction claimed the value first.
		pgerrcode.IsConnectionException(code) ||
		pgerrcode.IsOperatorIntervention(code) ||
		pgerrcode.IsInsufficientResources(code) ||
		pgerrcode.IsTransactionRollback(code)
}

func getErrorCode(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}
