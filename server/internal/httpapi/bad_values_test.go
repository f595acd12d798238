package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

// badValues are JSON texts. A field may accept some of them, but none may fail the server.
var badValues = []string{
	`null`, `true`, `[]`, `[null]`, `[[]]`, `{}`,
	`-1`, `0`, `0.5`, `1e2`, `2147483647`, `2147483648`, `-9223372036854775809`, `1e999`,
	`""`, `" "`, `"x"`, `"a\u0000b"`, `"\ud800"`, `"a\r\nb"`, `"%s'\"\\"`, `"` + strings.Repeat("界", 5000) + `"`,
	`"24:00"`, `"Local"`, `"../UTC"`, `"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59Z"`, `"fe80::1%en0"`,
	`"` + ids.New() + `"`, `"{` + ids.New() + `}"`, `"urn:uuid:` + ids.New() + `"`,
}

// listVariants returns copies of document, each with one value at any depth replaced by a bad one.
func listVariants(document any) (variants []any) {
	for _, value := range badValues {
		variants = append(variants, json.RawMessage(value))
	}
	switch typed := document.(type) {
	case map[string]any:
		for name, member := range typed {
			for _, replacement := range listVariants(member) {
				variant := maps.Clone(typed)
				variant[name] = replacement
				variants = append(variants, variant)
			}
		}
	case []any:
		for index, item := range typed {
			for _, replacement := range listVariants(item) {
				variant := slices.Clone(typed)
				variant[index] = replacement
				variants = append(variants, variant)
			}
		}
	}
	return variants
}

func TestNoValueInBodyIsServerError(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp("Ann")
	machine := owner.PairMachine(func(info *protocol.MachineInfo) { info.ExampleIds = []string{"mute"} })
	machine.Connect(apitest.NewScript("backup"), apitest.NewScript("cleanup"), apitest.NewScript("report"))
	scripts := owner.ListScripts(machine.ID)
	scriptID := scripts[0].ID
	invite := `{"machineId":"` + machine.ID + `","canView":true,"canRun":true,"canPhoto":true}`
	shareID := apitest.Decode[protocol.Share](owner.Post("/shares", []byte(invite)), http.StatusCreated).ID
	info, err := json.Marshal(machine.Info)
	require.NoError(t, err)

	for route, body := range map[string]string{
		"POST /auth/signup":                 `{"email":"bo@example.com","password":"long password","displayName":"Bo"}`,
		"POST /auth/signin":                 `{"email":"` + owner.Email + `","password":"wrong password"}`,
		"POST /auth/password-reset":         `{"email":"nobody@example.com"}`,
		"POST /auth/password-reset/confirm": `{"email":"` + owner.Email + `","code":"AAAAAAAA","newPassword":"long password"}`,
		"PUT /me":                           `{"displayName":"Ann","pushToken":"token","pushPlatform":"ios","botChatId":"1"}`,
		"POST /me/password":                 `{"currentPassword":"wrong password","newPassword":"long password"}`,
		"POST /me/deletion":                 `{"password":"wrong password"}`,
		"POST /me/alert-email":              `{"email":"alerts@example.com"}`,
		"POST /me/alert-email/confirm":      `{"code":"AAAAAAAA"}`,
		"POST /pair":                        `{"code":"AAAAAAAA"}`,
		"PATCH /machines/" + machine.ID:     `{"name":"Studio"}`,
		"PATCH /scripts/" + scriptID: `{"enabled":true,"trigger":"time","timeOfDay":"02:30","weekdays":[1],
			"threshold":null,"missedRunPolicy":"skip","timeLimitSec":60,"confirmBeforeRun":true}`,
		"PATCH /scripts/" + scripts[1].ID: `{"trigger":"cpu_high","threshold":90}`,
		"PATCH /scripts/" + scripts[2].ID: `{"revision":0}`,
		"POST /schedules/preview": `{"timeOfDay":"02:30","weekdays":[1],"timeZone":"Europe/London",
			"after":"2027-01-01T00:00:00Z","count":3}`,
		"POST /machines/" + machine.ID + "/open":     `{"panel":"activity_monitor"}`,
		"POST /machines/" + machine.ID + "/installs": `{"exampleId":"mute"}`,
		"POST /machines/" + machine.ID + "/tests":    `{"type":"stress","durationSec":60}`,
		"POST /favorites":                            `{"kind":"script","machineId":"` + machine.ID + `","scriptId":"` + scriptID + `"}`,
		"POST /shares":                               invite,
		"POST /shares/join":                          `{"code":"AAAAAAAA"}`,
		"PUT /shares/" + shareID:                     `{"canView":true,"canRun":true,"canPhoto":true}`,
		"PUT /alert-rules": `{"items":[{"type":"cpu_high","enabled":true,"channels":["push"],"threshold":90},
			{"type":"machine_offline","enabled":true,"channels":["push"],"graceMinutes":5,"includeLaptops":true}]}`,
		"POST /alert-rules/test": `{"channel":"push"}`,
		"POST /agent/pairings":   string(info),
	} {
		method, path, _ := strings.Cut(route, " ")
		var document any
		require.NoError(t, json.Unmarshal([]byte(body), &document), route)
		for _, variant := range listVariants(document) {
			response := owner.Do(method, path, variant)
			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %.80s", route, variant)
		}
	}
}

func TestNoValueInQueryIsServerError(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp("Ann")
	machineID := owner.PairMachine().ID
	values := []string{"\x00", "\xff"}
	for _, value := range badValues {
		// A longer value would exceed the size limit of the request head.
		values = append(values, fmt.Sprintf("%.200s", strings.Trim(value, `"`)))
	}
	for _, cursorTime := range []string{"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999999-23:59"} {
		values = append(values, base64.RawURLEncoding.EncodeToString([]byte(cursorTime+" "+ids.New())))
	}

	for path, names := range map[string][]string{
		"/runs?":                                          {"machineId", "scriptId"},
		"/runs?machineId=" + machineID + "&":              {"machineId", "scriptId", "state", "cursor", "limit"},
		"/alerts?":                                        {"cursor", "limit"},
		"/machines/" + machineID + "/tests?":              {"type", "cursor", "limit"},
		"/machines/" + machineID + "/photos?":             {"cursor", "limit"},
		"/machines/" + machineID + "/metrics?range=day&":  {"metric"},
		"/machines/" + machineID + "/metrics?metric=cpu&": {"range"},
	} {
		for _, name := range names {
			for _, value := range values {
				target := path + name + "=" + url.QueryEscape(value)
				assert.Less(t, owner.Get(target).Status, http.StatusInternalServerError, target)
			}
		}
	}
}
