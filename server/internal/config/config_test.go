package config_test

import (
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/config"
)

var requiredSettings = []string{"DATABASE_URL=postgres://localhost/hostdeck", "JWT_SECRET=" + strings.Repeat("s", 32)}

func TestInvalidSettingIsNamed(t *testing.T) {
	for _, setting := range []string{
		"DATABASE_URL=", "JWT_SECRET=", "JWT_SECRET=" + strings.Repeat("s", 31), "DATABASE_POOL_SIZE=1", "REQUESTS_PER_MINUTE=0",
		"SIGNUP_ENABLED=maybe", "TRUSTED_PROXY_CIDRS=10.0.0.1",
	} {
		name, _, _ := strings.Cut(setting, "=")
		_, err := config.Load(slices.Concat(requiredSettings, []string{setting}))
		require.ErrorContains(t, err, name)
	}
}

func TestSecretHasNoDefault(t *testing.T) {
	_, err := config.Load(requiredSettings[:1])

	require.ErrorContains(t, err, "JWT_SECRET")
}

func TestNoProxyIsTrustedByDefault(t *testing.T) {
	settings, err := config.Load(requiredSettings)

	require.NoError(t, err)
	require.Empty(t, settings.TrustedProxyCIDRs)
}

func TestMetricsAreOffByDefault(t *testing.T) {
	settings, err := config.Load(requiredSettings)

	require.NoError(t, err)
	require.Empty(t, settings.MetricsAddress)
}

func TestProxyListAcceptsSpaces(t *testing.T) {
	settings, err := config.Load(slices.Concat(requiredSettings, []string{"TRUSTED_PROXY_CIDRS=10.0.0.0/8, ::1/128"}))

	require.NoError(t, err)
	require.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, settings.TrustedProxyCIDRs)
}
