package httpapi

import (
	"hostdeck/server/internal/accounts"
	"hostdeck/server/internal/alerts"
	"hostdeck/server/internal/benchmarks"
	"hostdeck/server/internal/favorites"
	"hostdeck/server/internal/installs"
	"hostdeck/server/internal/metrics"
	"hostdeck/server/internal/outbox"
	"hostdeck/server/internal/photos"
	"hostdeck/server/internal/shares"
)

// Features holds the services that build on machines, commands and sessions.
type Features struct {
	Accounts      *accounts.Service
	Alerts        *alerts.Service
	Benchmarks    *benchmarks.Service
	Favorites     *favorites.Service
	Installs      *installs.Service
	MetricHistory *metrics.Service
	Outbox        *outbox.Service
	Photos        *photos.Service
	Shares        *shares.Service

	PasswordResetAvailable bool
}
