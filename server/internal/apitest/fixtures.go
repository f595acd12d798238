package apitest

import (
	"crypto/rand"
	"net/http"
	"strings"

	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

// Password is the password of every user that SignUp creates.
const Password = "correct horse battery"

// User is a signed-in account.
type User struct {
	*Client
	ID    string
	Email string
}

// Machine is a paired computer. Its Client has the agent's token.
type Machine struct {
	*Client
	ID   string
	Info protocol.MachineInfo
}

// SignUp creates an account with a unique e-mail address.
func (s *Server) SignUp(displayName string) *User {
	s.t.Helper()
	request := protocol.SignUpRequest{
		Email:       strings.ToLower(rand.Text()) + "@example.com",
		Password:    Password,
		DisplayName: displayName,
	}
	session := Decode[protocol.Session](s.NewClient("").Post("/auth/signup", request), http.StatusCreated)
	return &User{Client: s.NewClient(session.Token), ID: session.User.ID, Email: session.User.Email}
}

// SignIn starts another session of the user.
func (u *User) SignIn() *Client {
	u.server.t.Helper()
	response := u.server.NewClient("").Post("/auth/signin", protocol.SignInRequest{Email: u.Email, Password: Password})
	return u.server.NewClient(Decode[protocol.Session](response, http.StatusOK).Token)
}

// AddGuest creates an account with an active share of machine.
func (s *Server) AddGuest(machine *Machine, permissions protocol.Permissions) *User {
	s.t.Helper()
	guest := s.SignUp("Guest")
	s.Exec(`
		INSERT INTO shares (id, machine_id, guest_id, can_view, can_run, can_photo, state, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, 'active', $7)`,
		ids.New(), machine.ID, guest.ID, permissions.CanView, permissions.CanRun, permissions.CanPhoto, s.Clock.Now())
	return guest
}

// PairMachine pairs a desktop whose agent is not connected yet.
func (u *User) PairMachine(adjustments ...func(*protocol.MachineInfo)) *Machine {
	u.server.t.Helper()
	info := NewMachineInfo()
	for _, adjust := range adjustments {
		adjust(&info)
	}
	ticket := Decode[protocol.PairingTicket](u.server.NewClient("").Post("/agent/pairings", info), http.StatusCreated)
	paired := Decode[protocol.Machine](u.Post("/pair", protocol.CodeRequest{Code: ticket.Code}), http.StatusCreated)
	return &Machine{Client: u.server.NewClient(ticket.Token), ID: paired.ID, Info: info}
}

// On returns the same machine with its agent's client on another replica.
func (m *Machine) On(replica *Server) *Machine {
	return &Machine{Client: m.Client.On(replica), ID: m.ID, Info: m.Info}
}

// ListScripts returns the machine's scripts, by name.
func (c *Client) ListScripts(machineID string) []protocol.Script {
	c.server.t.Helper()
	return Decode[protocol.ScriptList](c.Get("/machines/"+machineID+"/scripts"), http.StatusOK).Items
}

// NewMachineInfo returns the description of a desktop in UTC.
func NewMachineInfo() protocol.MachineInfo {
	return protocol.MachineInfo{
		Name:         "Studio",
		Kind:         protocol.MachineKindDesktop,
		Chip:         protocol.ChipApple,
		CoreCount:    8,
		OsName:       "macOS 26.1",
		TimeZone:     "UTC",
		AgentVersion: "1.0.0",
		Addresses: protocol.Addresses{
			WanIP:           new("203.0.113.7"),
			LanIP:           new("192.168.1.20"),
			LanPrefixLength: new(24),
			LocalName:       new("Studio.local"),
		},
		VncAvailable:  true,
		PhotosEnabled: true,
		ExampleIds:    []string{},
	}
}

// NewScript returns a newly imported shell script whose name is its key.
func NewScript(key string) protocol.AgentScript {
	return protocol.AgentScript{
		Key:  key,
		Name: key,
		Kind: protocol.ScriptKindShell,
		Settings: protocol.ScriptSettings{
			Enabled:         true,
			Trigger:         protocol.TriggerManual,
			MissedRunPolicy: protocol.MissedRunPolicyCatchUp,
			TimeLimitSec:    3600,
		},
	}
}

// NewSnapshot returns readings of 25% CPU, 50% memory and 60% storage in use.
func NewSnapshot() *protocol.Snapshot {
	return &protocol.Snapshot{
		CPUPct:         new(25.0),
		MemUsedGb:      new(8.0),
		MemTotalGb:     new(16.0),
		StorageFreeGb:  new(200.0),
		StorageTotalGb: new(500.0),
		UptimeSec:      new(3600),
	}
}

// NewRunReport returns the report that a run requested from a phone has exited with exitCode.
func NewRunReport(runID string, exitCode int) *protocol.RunReport {
	report := &protocol.RunReport{
		ID:        runID,
		Source:    protocol.RunSourcePhone,
		State:     protocol.RunStateSucceeded,
		EndReason: new(protocol.EndReasonExited),
		ExitCode:  &exitCode,
	}
	if exitCode != 0 {
		report.State = protocol.RunStateFailed
	}
	return report
}
