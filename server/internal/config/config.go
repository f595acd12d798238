// Package config reads the operator's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"

	"hostdeck/server/internal/notify"
)

const (
	minSecretBytes = 32
	minPoolSize    = 2
)

// Config holds the settings that docs/server.md describes.
type Config struct {
	DatabaseURL       string         `env:"DATABASE_URL,required,notEmpty"`
	DatabasePoolSize  int32          `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	JWTSecret         string         `env:"JWT_SECRET,required,notEmpty"`
	ListenAddress     string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress    string         `env:"METRICS_ADDRESS"`
	PhotoDirectory    string         `env:"PHOTO_DIRECTORY" envDefault:"photos"`
	TrustedProxyCIDRs []netip.Prefix `env:"TRUSTED_PROXY_CIDRS"`
	SignupEnabled     bool           `env:"SIGNUP_ENABLED" envDefault:"true"`
	RequestsPerMinute int            `env:"REQUESTS_PER_MINUTE" envDefault:"1200"`
	AttemptsPerMinute int            `env:"ATTEMPTS_PER_MINUTE" envDefault:"10"`

	Channels notify.Config
}

// Load parses and checks environment, which has the form of os.Environ.
func Load(environment []string) (Config, error) {
	variables := env.ToMap(environment)
	variables["TRUSTED_PROXY_CIDRS"] = strings.ReplaceAll(variables["TRUSTED_PROXY_CIDRS"], " ", "")
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		// The library names the struct field, which the operator does not know.
		if field, found := reflect.TypeFor[Config]().FieldByName(parseError.Name); found {
			return Config{}, fmt.Errorf("%s: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	switch {
	case err != nil:
		return Config{}, err
	case len(config.JWTSecret) < minSecretBytes:
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; at least %d are required", len(config.JWTSecret), minSecretBytes)
	case config.DatabasePoolSize < minPoolSize:
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE must be at least %d", minPoolSize)
	case config.RequestsPerMinute < 1 || config.AttemptsPerMinute < 1:
		return Config{}, errors.New("REQUESTS_PER_MINUTE and ATTEMPTS_PER_MINUTE must be at least 1")
	}
	return config, nil
}
