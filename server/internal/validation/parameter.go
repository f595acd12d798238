package validation

import (
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"hostdeck/server/internal/problem"
)

// CheckParameter checks the values that a request gives for a query or header parameter.
func CheckParameter(parameter *openapi3.Parameter, values []string) error {
	if len(values) == 0 && parameter.Required {
		return problem.Field(parameter.Name, messageRequired)
	}
	for _, text := range values {
		if !isValidParameter(parameter.Schema.Value, text) {
			return problem.Field(parameter.Name, messageInvalid)
		}
	}
	return nil
}

func isValidParameter(schema *openapi3.Schema, text string) bool {
	if schema.Type.Is(openapi3.TypeInteger) {
		integer, err := strconv.Atoi(text)
		return err == nil && schema.VisitJSON(float64(integer)) == nil
	}
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0) && schema.VisitJSON(text) == nil
}
