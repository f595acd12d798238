package timezone

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestReadZone(t *testing.T) {
	tests := []struct{ name, override, linkTarget, expectedName string }{
		{"macOS link", "", "/var/db/timezone/zoneinfo/Europe/Berlin", "Europe/Berlin"},
		{"macOS factory link", "", "/usr/share/zoneinfo.default/Asia/Tokyo", "Asia/Tokyo"},
		{"relative Linux link", "", "../usr/share/zoneinfo/America/Argentina/Salta", "America/Argentina/Salta"},
		{"TZ takes precedence", ":Asia/Kathmandu", "/usr/share/zoneinfo/Europe/Berlin", "Asia/Kathmandu"},
		{"TZ that is no IANA name", ":/etc/localtime", "/usr/share/zoneinfo/Europe/Berlin", "Europe/Berlin"},
		{"unknown zone", "", "/usr/share/zoneinfo/Mars/Olympus", "UTC"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			linkPath := filepath.Join(t.TempDir(), "localtime")
			require.NoError(t, os.Symlink(test.linkTarget, linkPath))

			require.Equal(t, test.expectedName, readZone(test.override, linkPath).String())
		})
	}
}

func TestReadZoneIsUTCWithoutALink(t *testing.T) {
	require.Equal(t, "UTC", readZone("", filepath.Join(t.TempDir(), "localtime")).String())
}
