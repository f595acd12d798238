package desktop

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
)

func TestCopyTextWritesToPbcopy(t *testing.T) {
	clipboardPath := filepath.Join(t.TempDir(), "clipboard")
	oscommandtest.NewPath(t).Install("pbcopy", "cat > '"+clipboardPath+"'")

	require.NoError(t, CopyText(t.Context(), "203.0.113.7"))

	content, err := os.ReadFile(clipboardPath)
	require.NoError(t, err)
	require.Equal(t, "203.0.113.7", string(content))
}
