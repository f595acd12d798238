package codes_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/codes"
)

func TestCodesHaveEightUnambiguousCharacters(t *testing.T) {
	for range 1000 {
		code := codes.Generate()
		require.Regexp(t, `^[2-9A-Z]{8}$`, code)
		require.NotRegexp(t, `[OILZSBU]`, code)
	}
}

func TestNormalizeAcceptsTypedAndPastedForms(t *testing.T) {
	for _, input := range []string{"ac2d-ef3g", " AC2D EF3G\r\n", "ac2d–ef3g", "AC2D\u00a0EF3G"} {
		require.Equal(t, "AC2DEF3G", codes.Normalize(input))
	}
}
