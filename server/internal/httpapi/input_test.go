package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/api"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/httpapi"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

func TestMalformedBodyIsBadRequest(t *testing.T) {
	client := apitest.NewServer(t).NewClient("")

	for _, body := range []string{``, `{`, `null`, `[]`, `"text"`, `{} {}`, strings.Repeat("[", 20000)} {
		client.Post("/auth/signin", []byte(body)).RequireProblem(http.StatusBadRequest, protocol.ProblemCodeInvalidRequest)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	body := protocol.SignInRequest{Email: "ann@example.com", Password: strings.Repeat("x", httpapi.MaxJSONBodyBytes)}

	response := apitest.NewServer(t).NewClient("").Post("/auth/signin", body)

	response.RequireProblem(http.StatusRequestEntityTooLarge, protocol.ProblemCodePayloadTooLarge)
}

func TestBadValueIsErrorAtItsField(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")
	path := "/machines/" + user.PairMachine().ID

	for _, body := range []string{
		`{}`, `{"Name":"x"}`, `{"name":null}`, `{"name":7}`, `{"name":["x"]}`, `{"name":" "}`, `{"name":"\u0007"}`,
		`{"name":"a\u0000b"}`, `{"name":"` + strings.Repeat("x", 61) + `"}`,
	} {
		user.Patch(path, []byte(body)).RequireFieldError("name")
	}
}

func TestNameLengthCountsCharacters(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	response := user.Patch("/machines/"+user.PairMachine().ID, protocol.RenameMachineRequest{Name: strings.Repeat("界", 60)})

	response.RequireStatus(http.StatusOK)
}

func TestBadQueryParameterIsErrorAtItsName(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")
	path := "/runs?machineId=" + user.PairMachine().ID

	for _, query := range []string{
		"limit=0", "limit=101", "limit=x", "limit=99999999999999999999", "state=done", "cursor=x", "cursor=", "scriptId=%00", "scriptId=%ff",
	} {
		name, _, _ := strings.Cut(query, "=")
		user.Get(path + "&" + query).RequireFieldError(name)
	}
}

func TestMalformedIDInQueryIsNotFound(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	user.Get("/runs?machineId=x").RequireStatus(http.StatusNotFound)
	user.Get("/runs?scriptId=x").RequireStatus(http.StatusNotFound)
}

func TestMalformedOrUnknownIDInAnyPathIsClientError(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp("Ann")
	machine := user.PairMachine()
	contract, err := api.LoadContract()
	require.NoError(t, err)

	for pattern, item := range contract.Paths.Map() {
		if !strings.Contains(pattern, "{id}") {
			continue
		}
		client := user.Client
		if strings.HasPrefix(pattern, "/agent/") {
			client = machine.Client
		}
		for method := range item.Operations() {
			for _, id := range []string{"x", "%00", "%ff", ids.New()} {
				status := client.Do(method, strings.Replace(pattern, "{id}", id, 1), nil).Status
				require.Equal(t, 4, status/100, "%s %s with id %q gave %d", method, pattern, id, status)
			}
		}
	}
}

func TestOversizedIdempotencyKeyIsRefused(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	response := user.Post("/scripts/"+ids.New()+"/run", nil, "Idempotency-Key", strings.Repeat("k", 129))

	response.RequireFieldError("Idempotency-Key")
}

func TestUnknownRouteIsProblem(t *testing.T) {
	client := apitest.NewServer(t).NewClient("")

	client.Get("/nothing").RequireProblem(http.StatusNotFound, protocol.ProblemCodeNotFound)
	client.Delete("/healthz").RequireProblem(http.StatusNotFound, protocol.ProblemCodeNotFound)
}
