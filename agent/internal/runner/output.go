package runner

import (
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"hostdeck/server/protocol"

	"github.com/charmbracelet/x/ansi"
)

const (
	// maxRawBytes leaves room for the escape sequences of heavily colored output.
	maxRawBytes = 32 << 10
)

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// Output is the start of what a script wrote to standard output and standard error.
type Output struct {
	Text      string
	Truncated bool
}

// outputBuffer keeps the first maxRawBytes and discards the rest.
type outputBuffer struct {
	// changed receives a value when the result of read may differ.
	changed chan struct{}

	mutex      sync.Mutex // guards the fields below
	raw        []byte
	overflowed bool
}

func newOutputBuffer() *outputBuffer {
	return &outputBuffer{changed: make(chan struct{}, 1)}
}

func (b *outputBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.overflowed {
		return len(data), nil
	}
	keptCount := min(len(data), maxRawBytes-len(b.raw))
	b.raw = append(b.raw, data[:keptCount]...)
	b.overflowed = keptCount < len(data)
	select {
	case b.changed <- struct{}{}:
	default:
	}
	return len(data), nil
}

// read returns the cleaned output. isFinal says that the script will write no more.
func (b *outputBuffer) read(isFinal bool) Output {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	raw := string(b.raw)
	if !isFinal || b.overflowed {
		raw = trimPartialCharacter(raw)
	}
	output := CleanOutput(raw)
	output.Truncated = output.Truncated || b.overflowed
	return output
}

// CleanOutput returns at most protocol.MaxOutputBytes of valid UTF-8 without escape sequences or control
// characters other than tab and line feed. A lone carriage return, which AppleScript uses, ends a line.
func CleanOutput(raw string) Output {
	text := ansi.Strip(strings.ToValidUTF8(raw, "\uFFFD"))
	text = strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, lineEndingReplacer.Replace(text))

	if len(text) <= protocol.MaxOutputBytes {
		return Output{Text: text}
	}
	return Output{Text: strings.Clone(trimPartialCharacter(text[:protocol.MaxOutputBytes])), Truncated: true}
}

// trimPartialCharacter removes the leading bytes of a multi-byte character from the end of text.
func trimPartialCharacter(text string) string {
	for index := len(text) - 1; index >= max(0, len(text)-utf8.UTFMax); index-- {
		if utf8.RuneStart(text[index]) {
			if utf8.FullRuneInString(text[index:]) {
				return text
			}
			return text[:index]
		}
	}
	return text
}
