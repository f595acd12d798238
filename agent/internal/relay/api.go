package relay

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"time"

	"hostdeck/server/protocol"
)

const (
	requestTimeout   = 15 * time.Second
	uploadTimeout    = 60 * time.Second
	maxResponseBytes = 1 << 20
)

// httpClient follows no redirect, which could lead the token to plain HTTP or to another host.
var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	Transport:     &http.Transport{Proxy: http.ProxyFromEnvironment, IdleConnTimeout: 5 * time.Second},
}

// ResponseError is an HTTP response with a status other than 2xx.
type ResponseError struct {
	Status int
	// Problem is zero when the response came from something else, such as a proxy.
	Problem protocol.Problem
}

func (e *ResponseError) Error() string {
	switch {
	case e.Problem.Detail != nil:
		return fmt.Sprintf("the server answered %d: %s", e.Status, *e.Problem.Detail)
	case e.Problem.Code != "":
		return fmt.Sprintf("the server answered %d: %s", e.Status, e.Problem.Title)
	default:
		return fmt.Sprintf("the address answered %d %s, and not as a Hostdeck server does", e.Status, http.StatusText(e.Status))
	}
}

// HasCode reports whether err is a refusal by the server with code.
func HasCode(err error, code protocol.ProblemCode) bool {
	responseError, ok := errors.AsType[*ResponseError](err)
	return ok && responseError.Problem.Code == code
}

func readResponseError(response *http.Response) error {
	responseError := &ResponseError{Status: response.StatusCode}
	// A body that is not a problem leaves Problem zero.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&responseError.Problem)
	return responseError
}

// API calls the server's HTTP routes for agents.
type API struct {
	ServerURL string
	Token     string
}

// ListPeers returns the owner's other machines.
func (a API) ListPeers(ctx context.Context) ([]protocol.PeerMachine, error) {
	list, err := callJSON[protocol.PeerMachineList](ctx, a, http.MethodGet, "/agent/machines", nil)
	return list.Items, err
}

// RequestPeerPhoto queues a photo on another machine of the owner.
func (a API) RequestPeerPhoto(ctx context.Context, machineID string) (protocol.Photo, error) {
	return callJSON[protocol.Photo](ctx, a, http.MethodPost, "/agent/machines/"+url.PathEscape(machineID)+"/photo", nil)
}

// StartTest queues a test on this machine, which then arrives as a command.
func (a API) StartTest(ctx context.Context, request protocol.StartTestRequest) (protocol.TestReport, error) {
	return callJSON[protocol.TestReport](ctx, a, http.MethodPost, "/agent/tests", request)
}

// UploadPhoto stores the image of a running photo command.
func (a API) UploadPhoto(ctx context.Context, commandID string, jpeg []byte) error {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("image", "photo.jpg")
	if err != nil {
		return err
	}
	if _, err := part.Write(jpeg); err != nil {
		return err
	}
	if err := form.Close(); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, uploadTimeout)
	defer cancel()
	return a.sendRequest(ctx, http.MethodPut, "/agent/photos/"+url.PathEscape(commandID), form.FormDataContentType(), &body, nil)
}

func (a API) createPairing(ctx context.Context, info protocol.MachineInfo) (protocol.PairingTicket, error) {
	return callJSON[protocol.PairingTicket](ctx, a, http.MethodPost, "/agent/pairings", info)
}

func (a API) getPairingStatus(ctx context.Context) (protocol.PairingStatus, error) {
	return callJSON[protocol.PairingStatus](ctx, a, http.MethodGet, "/agent/pairing", nil)
}

func (a API) deleteMachine(ctx context.Context) error {
	_, err := callJSON[struct{}](ctx, a, http.MethodDelete, "/agent/pairing", nil)
	return err
}

// callJSON sends requestBody as JSON unless it is nil.
func callJSON[Result any](ctx context.Context, api API, method, path string, requestBody any) (Result, error) {
	var result Result
	var body bytes.Buffer
	contentType := ""
	if requestBody != nil {
		contentType = "application/json"
		if err := json.NewEncoder(&body).Encode(requestBody); err != nil {
			return result, err
		}
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	err := api.sendRequest(ctx, method, path, contentType, &body, &result)
	return result, err
}

func (a API) sendRequest(ctx context.Context, method, path, contentType string, body io.Reader, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, a.ServerURL+path, body)
	if err != nil {
		return err
	}
	request.Header = a.buildHeader()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	response, err := httpClient.Do(request)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return a.wrapDialError(urlError.Err)
	}
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusMultipleChoices {
		return readResponseError(response)
	}
	if response.StatusCode == http.StatusNoContent {
		return nil
	}
	if json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result) != nil {
		return &ResponseError{Status: response.StatusCode}
	}
	return nil
}

func (a API) buildHeader() http.Header {
	header := http.Header{}
	if a.Token != "" {
		header.Set("Authorization", "Bearer "+a.Token)
	}
	return header
}

func (a API) wrapDialError(err error) error {
	return fmt.Errorf("cannot reach %s: %w", a.ServerURL, err)
}
