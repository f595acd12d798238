// Package ids creates and checks resource ids.
package ids

import "github.com/google/uuid"

const hyphenatedLength = 36

// New returns a UUIDv7. Its time prefix keeps index inserts local and orders rows of one instant.
func New() string {
	return uuid.Must(uuid.NewV7()).String()
}

// IsValid reports whether id is a UUID in hyphenated form, which PostgreSQL accepts.
func IsValid(id string) bool {
	return len(id) == hyphenatedLength && uuid.Validate(id) == nil
}
