// Package protocol holds the wire types that the server and the agent share.
package protocol

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../api/openapi.yaml
