// Package paging implements keyset pagination over (time, id), newest first.
package paging

import (
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"

	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/problem"
)

const defaultLimit = 50

var endOfTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// Page selects the rows with (time, id) < (BeforeTime, BeforeID).
type Page struct {
	BeforeTime time.Time
	BeforeID   string
	Limit      int
}

// Parse converts the cursor and limit query parameters; both are optional.
func Parse(cursor *string, limit *int) (Page, error) {
	page := Page{BeforeTime: endOfTime, BeforeID: uuid.Max.String(), Limit: defaultLimit}
	if limit != nil {
		page.Limit = *limit
	}
	if cursor == nil {
		return page, nil
	}
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(*cursor)
	timeText, id, _ := strings.Cut(string(decoded), " ")
	beforeTime, timeErr := time.Parse(time.RFC3339Nano, timeText)
	if decodeErr != nil || timeErr != nil || !ids.IsValid(id) {
		return Page{}, problem.Field("cursor", "Reload the list.")
	}
	page.BeforeTime, page.BeforeID = beforeTime, id
	return page, nil
}

// GetFetchLimit returns the SQL LIMIT: one extra row tells whether a next page exists.
func (p Page) GetFetchLimit() int {
	return p.Limit + 1
}

// Trim cuts the fetched rows to the page and returns the next cursor, or nil on the last page.
func Trim[T any](page Page, rows []T, getKey func(T) (time.Time, string)) ([]T, *string) {
	if len(rows) <= page.Limit {
		return rows, nil
	}
	lastTime, lastID := getKey(rows[page.Limit-1])
	cursor := base64.RawURLEncoding.EncodeToString([]byte(lastTime.Format(time.RFC3339Nano) + " " + lastID))
	return rows[:page.Limit], &cursor
}
