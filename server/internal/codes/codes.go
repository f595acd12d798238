// Package codes creates the short codes that people read and type.
package codes

import (
	"crypto/rand"
	"math/big"
	"strings"
	"unicode"
)

const (
	codeLength = 8
	// alphabet omits the look-alikes 0, O, 1, I and L, and Z, S, B and U, which resemble
	// 2, 5, 8 and V.
	alphabet = "23456789ACDEFGHJKMNPQRTVWXY"
)

// Generate returns a uniformly random code of 38 bits.
func Generate() string {
	code := make([]byte, codeLength)
	for index := range code {
		choice, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet)))) // rand.Reader never fails.
		code[index] = alphabet[choice.Int64()]
	}
	return string(code)
}

// Normalize converts typed input to the stored form: upper case, without spaces or dashes.
func Normalize(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}
