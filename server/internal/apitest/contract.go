package apitest

import (
	"encoding/json"
	"fmt"
	"mime"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"hostdeck/server/api"
	"hostdeck/server/internal/ids"
)

// checkResponse requires a status, media type and body that the operation declares. An error
// status, of an unknown route too, must carry a Problem.
func checkResponse(request *http.Request, response *Response) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	declared := contract.Components.Responses["Problem"]
	if response.Status < http.StatusBadRequest {
		operation := findOperation(contract, request)
		if operation == nil || operation.Responses.Status(response.Status) == nil {
			return fmt.Errorf("status %d is not declared", response.Status)
		}
		declared = operation.Responses.Status(response.Status)
	}
	if len(declared.Value.Content) == 0 && len(response.Body) == 0 {
		return nil
	}
	mediaTypeName, _, _ := mime.ParseMediaType(response.Header.Get("Content-Type"))
	mediaType := declared.Value.Content[mediaTypeName]
	if mediaType == nil {
		return fmt.Errorf("media type %q is not declared for status %d", mediaTypeName, response.Status)
	}
	if !strings.HasSuffix(mediaTypeName, "json") {
		return nil
	}
	return checkDocument(mediaType.Schema.Value, response.Body)
}

// CheckMessage checks JSON data against the contract's schema of the given name.
func CheckMessage(schemaName string, data []byte) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	return checkDocument(contract.Components.Schemas[schemaName].Value, data)
}

func checkDocument(schema *openapi3.Schema, data []byte) error {
	var document any
	if err := json.Unmarshal(data, &document); err != nil {
		return err
	}
	return schema.VisitJSON(document)
}

func findOperation(contract *openapi3.T, request *http.Request) *openapi3.Operation {
	segments := strings.Split(request.URL.Path, "/")
	for index, segment := range segments {
		if ids.IsValid(segment) {
			segments[index] = "{id}"
		}
	}
	if item := contract.Paths.Value(strings.Join(segments, "/")); item != nil {
		return item.GetOperation(request.Method)
	}
	return nil
}
