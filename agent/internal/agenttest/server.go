package agenttest

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

// Owner is the account that enters the pairing code.
var Owner = protocol.PairingOwner{MachineID: "machine-1", MachineName: "Studio", OwnerName: "Ann", OwnerEmail: "ann@example.com"}

// Server pairs agents and accepts their sockets. The test plays the rest of the protocol.
type Server struct {
	URL string
	// Mux takes further routes.
	Mux *http.ServeMux

	t           *testing.T
	connections chan *Connection

	mutex        sync.Mutex // guards the fields below
	pairingCount int
	validToken   string
	isClaimed    bool
}

// NewServer listens on loopback until the test ends.
func NewServer(t *testing.T) *Server {
	t.Helper()
	server := &Server{Mux: http.NewServeMux(), t: t, connections: make(chan *Connection, 100)}
	server.Mux.HandleFunc("POST /agent/pairings", server.createPairing)
	server.Handle("GET /agent/pairing", server.getPairingStatus)
	server.Handle("DELETE /agent/pairing", func(writer http.ResponseWriter, _ *http.Request) {
		server.RevokeToken()
		writer.WriteHeader(http.StatusNoContent)
	})
	server.Handle("GET /agent/socket", server.openSocket)
	httpServer := httptest.NewServer(server.Mux)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

// Handle adds a route that needs the agent's token.
func (s *Server) Handle(pattern string, handler http.HandlerFunc) {
	s.Mux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		isValid := s.validToken != "" && strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ") == s.validToken
		s.mutex.Unlock()
		if !isValid {
			WriteProblem(writer, http.StatusUnauthorized, protocol.ProblemCodeUnauthorized)
			return
		}
		handler(writer, request)
	})
}

// HandleJSON adds a route that needs the agent's token and answers with body.
func (s *Server) HandleJSON(pattern string, body any) {
	s.Handle(pattern, func(writer http.ResponseWriter, _ *http.Request) { WriteJSON(writer, body) })
}

// EnterCode waits for a pairing code and claims it for Owner.
func (s *Server) EnterCode() {
	s.t.Helper()
	WaitUntil(s.t, "the agent requests a pairing code", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.isClaimed = s.validToken != ""
		return s.isClaimed
	})
}

// RevokeToken lets the code expire, or deletes the machine.
func (s *Server) RevokeToken() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.validToken, s.isClaimed = "", false
}

// Accept returns the next connection, after reading its hello and sending the welcome.
func (s *Server) Accept() *Connection {
	s.t.Helper()
	select {
	case connection := <-s.connections:
		connection.start()
		return connection
	case <-time.After(Timeout):
		require.FailNow(s.t, "timed out waiting for the agent to connect")
		return nil
	}
}

// createPairing issues the codes CODE0001, CODE0002 and so on.
func (s *Server) createPairing(writer http.ResponseWriter, request *http.Request) {
	_, _ = io.Copy(io.Discard, request.Body)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pairingCount++
	s.validToken, s.isClaimed = fmt.Sprintf("token-%d", s.pairingCount), false
	WriteJSON(writer, protocol.PairingTicket{Code: fmt.Sprintf("CODE%04d", s.pairingCount), Token: s.validToken})
}

func (s *Server) getPairingStatus(writer http.ResponseWriter, _ *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var status protocol.PairingStatus
	if s.isClaimed {
		status.Owner = &Owner
	}
	WriteJSON(writer, status)
}

func (s *Server) openSocket(writer http.ResponseWriter, request *http.Request) {
	if socket, err := (&websocket.Upgrader{}).Upgrade(writer, request, nil); err == nil {
		s.connections <- &Connection{t: s.t, Socket: socket}
	}
}

// WriteJSON answers 200 with body.
func WriteJSON(writer http.ResponseWriter, body any) {
	_ = json.NewEncoder(writer).Encode(body)
}

// WriteProblem answers as the real server refuses.
func WriteProblem(writer http.ResponseWriter, status int, code protocol.ProblemCode) {
	writer.WriteHeader(status)
	WriteJSON(writer, protocol.Problem{Status: status, Code: code, Title: http.StatusText(status)})
}
