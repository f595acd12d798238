package app_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
)

func TestMetricsCountAgentsAndRequests(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp("Ann").PairMachine().Connect()
	recorder := httptest.NewRecorder()

	server.App.NewMetricsHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))

	require.Contains(t, recorder.Body.String(), "hostdeck_connected_agents 1\n")
	require.Contains(t, recorder.Body.String(), `hostdeck_http_request_duration_seconds_count{operation="signUp",status="201"} 1`)
}

func TestMetricsAreNotOnPublicAddress(t *testing.T) {
	apitest.NewServer(t).NewClient("").Get("/metrics").RequireStatus(http.StatusNotFound)
}
