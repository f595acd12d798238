package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

// Client sends requests with one bearer token.
type Client struct {
	Token  string
	server *Server
}

// Response is a response that conforms to the contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// NewClient returns a client. An empty token sends no Authorization header.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// On returns a client with the same token for another replica.
func (c *Client) On(replica *Server) *Client {
	return replica.NewClient(c.Token)
}

// Do sends a request. body is nil, raw bytes, or a value to encode as JSON. headerPairs
// alternates names and values.
func (c *Client) Do(method, path string, body any, headerPairs ...string) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(encodeBody(t, body)))
	require.NoError(t, err)
	request.Header = c.newHeader()
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	for index := 0; index < len(headerPairs); index += 2 {
		request.Header.Set(headerPairs[index], headerPairs[index+1])
	}

	received, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	response := &Response{Status: received.StatusCode, Header: received.Header, t: t}
	response.Body, err = io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, checkResponse(request, response), "the response to %s %s violates the contract", method, path)
	return response
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.Do(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any, headerPairs ...string) *Response {
	c.server.t.Helper()
	return c.Do(http.MethodPost, path, body, headerPairs...)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any, headerPairs ...string) *Response {
	c.server.t.Helper()
	return c.Do(http.MethodPut, path, body, headerPairs...)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.Do(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.Do(http.MethodDelete, path, nil)
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with this status and code.
func (r *Response) RequireProblem(status int, code protocol.ProblemCode) protocol.Problem {
	r.t.Helper()
	body := Decode[protocol.Problem](r, status)
	require.Equal(r.t, code, body.Code)
	return body
}

// RequireFieldError fails the test unless field is rejected, and returns the message.
func (r *Response) RequireFieldError(field string) string {
	r.t.Helper()
	body := r.RequireProblem(http.StatusUnprocessableEntity, protocol.ProblemCodeValidationFailed)
	for _, fieldError := range *body.FieldErrors {
		if fieldError.Field == field {
			return fieldError.Message
		}
	}
	r.t.Fatalf("no error for field %q in %s", field, r.Body)
	return ""
}

// Decode requires the expected status and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) (body T) {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func (c *Client) newHeader() http.Header {
	header := http.Header{}
	if c.Token != "" {
		header.Set("Authorization", "Bearer "+c.Token)
	}
	return header
}

func encodeBody(t *testing.T, body any) []byte {
	t.Helper()
	if raw, isRaw := body.([]byte); isRaw || body == nil {
		return raw
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return encoded
}
