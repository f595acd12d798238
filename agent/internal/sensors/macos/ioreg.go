package macos

import (
	"math"
	"strconv"
	"strings"
)

// properties holds the unparsed values of an I/O Registry entry or of a dictionary in it.
type properties map[string]string

// parseProperties parses the `"Name" = value` lines that ioreg prints.
// If several entries have a property, the first one wins.
func parseProperties(output string) properties {
	values := properties{}
	for line := range strings.Lines(output) {
		values.addProperty(strings.Trim(line, " |\t\r\n"), `" = `)
	}
	return values
}

func (p properties) addProperty(text, separator string) {
	text, isQuoted := strings.CutPrefix(text, `"`)
	name, value, hasValue := strings.Cut(text, separator)
	if _, exists := p[name]; isQuoted && hasValue && !exists {
		p[name] = value
	}
}

// getDictionary parses a value of the form {"A"=1,"B"={"A"=2}}, one level deep.
// It returns an empty dictionary for a missing property.
func (p properties) getDictionary(name string) properties {
	values := properties{}
	text := p[name]
	if !strings.HasPrefix(text, "{") {
		return values
	}
	depth, itemStart, isInString := 0, 1, false
	for index, character := range text {
		switch {
		case character == '"':
			isInString = !isInString
		case isInString:
		case depth == 1 && (character == ',' || character == '}'):
			values.addProperty(text[itemStart:index], `"=`)
			itemStart = index + 1
		case character == '{' || character == '(':
			depth++
		case character == '}' || character == ')':
			depth--
		}
	}
	return values
}

// getNumber returns NaN for a missing or empty property, which fails every later range check.
func (p properties) getNumber(name string) float64 {
	// ioreg prints a negative number as its unsigned 64-bit pattern.
	if bits, err := strconv.ParseUint(p[name], 10, 64); err == nil {
		return float64(int64(bits))
	}
	if number, err := strconv.ParseInt(p[name], 10, 64); err == nil {
		return float64(number)
	}
	return math.NaN()
}

// findFirstNumber returns the first candidate that is not NaN.
func findFirstNumber(candidates ...float64) float64 {
	for _, candidate := range candidates {
		if !math.IsNaN(candidate) {
			return candidate
		}
	}
	return math.NaN()
}
