package scripts

import (
	"fmt"
	"path/filepath"
	"strings"
	"unicode"
	"unicode/utf8"

	"hostdeck/server/protocol"

	"golang.org/x/text/unicode/norm"
)

// normalizeName collapses white space and control characters, and composes accents, which macOS
// file names hold decomposed.
func normalizeName(name string) string {
	words := strings.FieldsFunc(strings.ToValidUTF8(name, "\uFFFD"), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return norm.NFC.String(strings.Join(words, " "))
}

// deriveName returns fileName without an extension that only states the script's kind.
func deriveName(fileName string) string {
	extension := filepath.Ext(fileName)
	if _, known := kindByExtension[strings.ToLower(extension)]; known {
		fileName = strings.TrimSuffix(fileName, extension)
	}
	if name := normalizeName(fileName); name != "" {
		return truncateName(name, protocol.MaxScriptNameLength)
	}
	return "Untitled"
}

func truncateName(name string, length int) string {
	characters := []rune(name)
	return strings.TrimSpace(string(characters[:min(length, len(characters))]))
}

// chooseName returns requestedName if it is given and free. Otherwise it numbers defaultName until
// no script has it.
func (s *Store) chooseName(requestedName, defaultName string) (string, error) {
	if requestedName != "" {
		if utf8.RuneCountInString(requestedName) > protocol.MaxScriptNameLength {
			return "", fmt.Errorf("a script name can have at most %d characters", protocol.MaxScriptNameLength)
		}
		if _, taken := s.findByName(requestedName); taken {
			return "", fmt.Errorf("another script is named %q; choose another name or remove that script", requestedName)
		}
		return requestedName, nil
	}
	name := defaultName
	for number := 2; ; number++ {
		if _, taken := s.findByName(name); !taken {
			return name, nil
		}
		suffix := fmt.Sprintf(" %d", number)
		name = truncateName(defaultName, protocol.MaxScriptNameLength-len(suffix)) + suffix
	}
}
