package runner

import (
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"hostdeck/server/protocol"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var cleanedByRaw = map[string]string{
	"plain\ttext\n":                       "plain\ttext\n",
	"привет 世界 👩‍💻":                       "привет 世界 👩‍💻",
	"a\x00b\x07\x08\x7f\u009bc":           "abc",
	"a\xff\xfeb":                          "a\uFFFDb",
	"\x1b[1;31mred\x1b[0m":                "red",
	"\x1b]0;title\x07text":                "text",
	"\x1b]8;;https://a.example\x1b\\link": "link",
	"windows\r\napplescript\rend":         "windows\napplescript\nend",
}

func TestCleanOutputKeepsOnlyText(t *testing.T) {
	for raw, expected := range cleanedByRaw {
		assert.Equal(t, Output{Text: expected}, CleanOutput(raw), "%q", raw)
	}
}

func TestCleanOutputKeepsExactlyTheLimit(t *testing.T) {
	text := strings.Repeat("a", protocol.MaxOutputBytes)

	assert.Equal(t, Output{Text: text}, CleanOutput(text))
}

func TestCleanOutputCutsOnCharacterBoundary(t *testing.T) {
	prefix := strings.Repeat("a", protocol.MaxOutputBytes-2)

	assert.Equal(t, Output{Text: prefix, Truncated: true}, CleanOutput(prefix+"世"))
}

func TestEscapeSequencesDoNotCountTowardsLimit(t *testing.T) {
	output := CleanOutput(strings.Repeat("\x1b[31ma\x1b[0m", protocol.MaxOutputBytes))

	assert.Equal(t, Output{Text: strings.Repeat("a", protocol.MaxOutputBytes)}, output)
}

func TestLiveOutputHoldsBackPartialCharacter(t *testing.T) {
	buffer := newOutputBuffer()

	_, _ = buffer.Write([]byte("a世"[:2]))

	assert.Equal(t, "a", buffer.read(false).Text)
}

func TestEndlessOutputAllocatesNothing(t *testing.T) {
	buffer, chunk := newOutputBuffer(), make([]byte, 2*maxRawBytes)
	_, _ = buffer.Write(chunk)

	allocationCount := testing.AllocsPerRun(100, func() { _, _ = buffer.Write(chunk) })

	assert.Zero(t, allocationCount)
	assert.True(t, buffer.read(true).Truncated)
}

func FuzzCleanOutput(f *testing.F) {
	for raw := range cleanedByRaw {
		f.Add(raw, uint16(0))
	}
	f.Add("世界", uint16(protocol.MaxOutputBytes-1))

	f.Fuzz(func(t *testing.T, raw string, paddingLength uint16) {
		text := CleanOutput(strings.Repeat("a", int(paddingLength)%protocol.MaxOutputBytes) + raw).Text

		require.LessOrEqual(t, len(text), protocol.MaxOutputBytes)
		require.True(t, utf8.ValidString(text))
		require.False(t, strings.ContainsFunc(text, func(character rune) bool {
			return unicode.IsControl(character) && character != '\n' && character != '\t'
		}))
		require.Equal(t, Output{Text: text}, CleanOutput(text))
	})
}
