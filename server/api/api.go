// Package api embeds the OpenAPI contract.
package api

import (
	_ "embed" // Required by go:embed.
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contract []byte

// LoadContract parses the contract once. Callers must not modify the result.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contract)
})
