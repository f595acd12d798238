// Package protocol holds the wire types that the server and the agent share, with their limits and
// the rules that both apply to them.
package protocol

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../api/openapi.yaml
