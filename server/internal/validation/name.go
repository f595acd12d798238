package validation

import (
	"math"
	"strings"
	"unicode"

	"hostdeck/server/internal/problem"
)

// NormalizeName puts name on one line, with single spaces, and cuts it to maxLength characters.
func NormalizeName(name string, maxLength int) string {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	characters := []rune(strings.Join(words, " "))
	return strings.TrimSpace(string(characters[:min(len(characters), maxLength)]))
}

// RequireName is NormalizeName for a request field that must not end up empty.
func RequireName(field, name string) (string, error) {
	normalized := NormalizeName(name, math.MaxInt)
	if normalized == "" {
		return "", problem.Field(field, messageRequired)
	}
	return normalized, nil
}
