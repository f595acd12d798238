package notify

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

const maxResponseBytes = 64 << 10

func parseHTTPURL(settingName, value string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil, fmt.Errorf("%s must be an http:// or https:// URL", settingName)
	}
	return parsed, nil
}

// postJSON decodes the response into result, whatever its status. Its errors omit endpoint, which
// can hold a token.
func postJSON(ctx context.Context, endpoint *url.URL, payload, result any) error {
	ctx, cancel := context.WithTimeout(ctx, SendTimeout)
	defer cancel()

	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint.String(), bytes.NewReader(body))
	if err != nil {
		return removeURL(err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return removeURL(err)
	}
	defer response.Body.Close()

	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(result); err != nil {
		return fmt.Errorf("decode response with status %d: %w", response.StatusCode, err)
	}
	return nil
}

func removeURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}
