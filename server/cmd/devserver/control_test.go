package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
)

func TestControlAddressMustBeLoopback(t *testing.T) {
	for _, address := range []string{":0", "0.0.0.0:0", "[::]:0", ""} {
		_, err := listenOnLoopback(address)
		require.ErrorContains(t, err, "loopback")
	}
}

func TestClockKeepsRunningAfterAdvance(t *testing.T) {
	base := clockwork.NewFakeClockAt(apitest.StartTime)
	clock := &offsetClock{Clock: base}
	request := httptest.NewRequest(http.MethodPost, "/clock/advance", strings.NewReader(`{"seconds":-600}`))
	recorder := httptest.NewRecorder()

	newControlRouter(apitest.NewServer(t).App, clock, nil).ServeHTTP(recorder, request)
	base.Advance(time.Minute)

	require.Equal(t, http.StatusNoContent, recorder.Code)
	require.Equal(t, apitest.StartTime.Add(-9*time.Minute), clock.Now())
}
