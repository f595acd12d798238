// Package validation checks input against the contract and words the errors for users.
package validation

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	messageRequired     = "This field is required."
	messageInvalid      = "This value isn't valid."
	messageUnknownValue = "Choose one of the listed options."
	messageBadCharacter = "Remove the invisible characters."
	maxFieldErrors      = 20
)

// NormalizeDocument prepares a JSON object that was decoded with UseNumber. It trims strings,
// drops unknown properties, and checks what is lost in decoding to a struct: presence, null,
// types and enums. CheckStruct checks lengths and ranges afterwards.
func NormalizeDocument(document map[string]any, schema *openapi3.Schema) (map[string]any, error) {
	var walker documentWalker
	normalized := walker.normalizeObject(document, schema, "")
	return normalized, problem.Fields(walker.fieldErrors)
}

type documentWalker struct {
	fieldErrors []protocol.FieldError
}

func (w *documentWalker) addError(field, message string) {
	if len(w.fieldErrors) < maxFieldErrors {
		w.fieldErrors = append(w.fieldErrors, protocol.FieldError{Field: field, Message: message})
	}
}

func (w *documentWalker) normalizeValue(value any, schema *openapi3.Schema, field string) any {
	if value == nil {
		if !schema.Nullable {
			w.addError(field, messageRequired)
		}
		return nil
	}
	if !hasSchemaType(value, schema) {
		w.addError(field, messageInvalid)
		return value
	}
	switch typed := value.(type) {
	case string:
		return w.normalizeString(typed, schema, field)
	case []any:
		for index, item := range typed {
			typed[index] = w.normalizeValue(item, schema.Items.Value, fmt.Sprintf("%s[%d]", field, index))
		}
	case map[string]any:
		return w.normalizeObject(typed, schema, field)
	}
	return value
}

func (w *documentWalker) normalizeObject(object map[string]any, schema *openapi3.Schema, parent string) map[string]any {
	normalized := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		field := strings.TrimPrefix(parent+"."+name, ".")
		if value, isPresent := object[name]; isPresent {
			normalized[name] = w.normalizeValue(value, schema.Properties[name].Value, field)
		} else if slices.Contains(schema.Required, name) {
			w.addError(field, messageRequired)
		}
	}
	return normalized
}

func (w *documentWalker) normalizeString(text string, schema *openapi3.Schema, field string) string {
	if !strings.HasSuffix(strings.ToLower(field), "password") {
		text = strings.TrimSpace(text)
	}
	switch {
	case strings.ContainsRune(text, 0):
		w.addError(field, messageBadCharacter)
	case len(schema.Enum) > 0 && !slices.Contains(schema.Enum, any(text)):
		w.addError(field, messageUnknownValue)
	case schema.Format == "date-time":
		if instant, err := time.Parse(time.RFC3339, text); err != nil || !isSupportedTime(instant) {
			w.addError(field, messageInvalid)
		}
	}
	return text
}

func hasSchemaType(value any, schema *openapi3.Schema) bool {
	switch typed := value.(type) {
	case string:
		return schema.Type.Is(openapi3.TypeString)
	case bool:
		return schema.Type.Is(openapi3.TypeBoolean)
	case []any:
		return schema.Type.Is(openapi3.TypeArray)
	case json.Number:
		integer, err := typed.Int64()
		isInteger := err == nil && isSupportedInteger(integer)
		return schema.Type.Is(openapi3.TypeNumber) || schema.Type.Is(openapi3.TypeInteger) && isInteger
	}
	return schema.Type.Is(openapi3.TypeObject)
}
