package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"reflect"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"

	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

// MaxJSONBodyBytes is the size limit of a JSON request body.
const MaxJSONBodyBytes = 64 << 10

func checkParameters(r *http.Request, operation *openapi3.Operation) error {
	for _, reference := range operation.Parameters {
		var err error
		switch parameter := reference.Value; parameter.In {
		case openapi3.ParameterInPath: // Every path parameter is an id.
			if !ids.IsValid(chi.URLParam(r, parameter.Name)) {
				err = problem.ErrNotFound
			}
		case openapi3.ParameterInQuery:
			err = validation.CheckParameter(parameter, r.URL.Query()[parameter.Name])
		case openapi3.ParameterInHeader:
			err = validation.CheckParameter(parameter, r.Header.Values(parameter.Name))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// normalizeBody replaces a JSON body with its normalized form, which it also returns.
func normalizeBody(r *http.Request, operation *openapi3.Operation, state *requestState) (map[string]any, error) {
	if operation.RequestBody == nil {
		return nil, nil
	}
	mediaType := operation.RequestBody.Value.Content["application/json"]
	if mediaType == nil {
		return nil, nil
	}
	state.hasJSONBody = true

	data, err := io.ReadAll(http.MaxBytesReader(state.writer, r.Body, MaxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	var document map[string]any
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	if err != nil || decoder.Decode(&document) != nil || document == nil || decoder.More() {
		return nil, problem.New(protocol.ProblemCodeInvalidRequest, "the body must be one JSON object")
	}

	normalized, err := validation.NormalizeDocument(document, mediaType.Schema.Value)
	if err != nil {
		return nil, err
	}
	data, err = json.Marshal(normalized)
	r.Body = io.NopCloser(bytes.NewReader(data))
	return normalized, err
}

// checkBodyRules validates the decoded Body field of a generated request object.
func checkBodyRules(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if getRequestState(ctx).hasJSONBody {
			if err := validation.CheckStruct(reflect.ValueOf(request).FieldByName("Body").Interface()); err != nil {
				return nil, err
			}
		}
		return next(ctx, w, r, request)
	}
}
