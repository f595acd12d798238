package access_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/examples"
	"hostdeck/server/internal/apitest"
)

// policy holds the expected status for each caller.
type policy [callerCount]int

// ok stands for the status that an admitted caller gets.
const ok = 0

// Columns: owner; guests with view, run, photo; revoked guest; stranger; own, sibling and foreign agent; no token.
var (
	public       = policy{ok, ok, ok, ok, ok, ok, ok, ok, ok, ok}
	anyUser      = policy{ok, ok, ok, ok, ok, ok, 401, 401, 401, 401}
	anyGuest     = policy{ok, ok, ok, ok, 404, 404, 401, 401, 401, 401}
	canViewOrRun = policy{ok, ok, ok, 403, 404, 404, 401, 401, 401, 401}
	canView      = policy{ok, ok, 403, 403, 404, 404, 401, 401, 401, 401}
	canRun       = policy{ok, 403, ok, 403, 404, 404, 401, 401, 401, 401}
	canPhoto     = policy{ok, 403, 403, ok, 404, 404, 401, 401, 401, 401}
	ownerOnly    = policy{ok, 403, 403, 403, 404, 404, 401, 401, 401, 401}
	ownersImage  = policy{ok, 403, 403, 404, 404, 404, 401, 401, 401, 401}
	ownersData   = policy{ok, 404, 404, 404, 404, 404, 401, 401, 401, 401}
	anyAgent     = policy{401, 401, 401, 401, 401, 401, ok, ok, ok, 401}
	siblingOnly  = policy{401, 401, 401, 401, 401, 401, 404, ok, 404, 401}
	ownCommand   = policy{401, 401, 401, 401, 401, 401, ok, 404, 404, 401}
	ownSpeedTest = policy{401, 401, 401, 401, 401, 401, ok, 403, 403, 401}
)

// route describes a request to one operation of the contract.
type route struct {
	policy policy
	// prepare returns the id that replaces {id} in the path, the query and the body.
	prepare func(*fixture) string
	query   string
	body    string
	// contentType is set for a body that is not JSON.
	contentType string
	// admittedStatus replaces the contract's success status for a request that is refused after
	// authorization, such as one with an unknown code.
	admittedStatus int
}

const (
	emailBody       = `{"email":"nobody@example.com"}`
	unknownCodeBody = `{"code":"00000000"}`
)

func buildRoutes(t *testing.T) map[string]route {
	t.Helper()
	machine, script := (*fixture).getMachineID, (*fixture).getScriptID
	imageForm, imageFormType := apitest.EncodeImageForm(t, apitest.NewJPEG(t, 1))
	machineInfo, err := json.Marshal(apitest.NewMachineInfo())
	require.NoError(t, err)

	return map[string]route{
		"getHealth":            {policy: public},
		"getReadiness":         {policy: public},
		"getServerInfo":        {policy: public},
		"getClientAddress":     {policy: public},
		"signUp":               {policy: public, prepare: machine, body: `{"email":"{id}@example.com","password":"long enough","displayName":"Cy"}`},
		"signIn":               {policy: public, prepare: (*fixture).getOwnerEmail, body: `{"email":"{id}","password":"` + apitest.Password + `"}`},
		"requestPasswordReset": {policy: public, body: emailBody},
		"resetPassword":        {policy: public, body: `{"email":"nobody@example.com","code":"0","newPassword":"long enough"}`, admittedStatus: 404},
		"createPairing":        {policy: public, body: string(machineInfo)},
		"openPhoneSocket":      {policy: public, admittedStatus: 400},

		"signOut":           {policy: anyUser},
		"getUser":           {policy: anyUser},
		"updateUser":        {policy: anyUser, body: `{"displayName":"Cy"}`},
		"changePassword":    {policy: anyUser, body: `{"currentPassword":"` + apitest.Password + `","newPassword":"long enough"}`},
		"deleteAccount":     {policy: anyUser, body: `{"password":"` + apitest.Password + `"}`},
		"requestAlertEmail": {policy: anyUser, body: emailBody},
		"confirmAlertEmail": {policy: anyUser, body: unknownCodeBody, admittedStatus: 404},
		"removeAlertEmail":  {policy: anyUser},
		"pairMachine":       {policy: anyUser, body: unknownCodeBody, admittedStatus: 404},
		"joinShare":         {policy: anyUser, body: unknownCodeBody, admittedStatus: 404},
		"listMachines":      {policy: anyUser},
		"listExamples":      {policy: anyUser},
		"listFavorites":     {policy: anyUser},
		"previewSchedule":   {policy: anyUser, body: `{"timeOfDay":"02:30","weekdays":[1],"timeZone":"UTC"}`},
		"getAlertSettings":  {policy: anyUser},
		"updateAlertRules":  {policy: anyUser, body: `{"items":[{"type":"cpu_high","enabled":false,"channels":[]}]}`},
		"sendTestAlert":     {policy: anyUser, body: `{"channel":"bot"}`, admittedStatus: 409},
		"listAlerts":        {policy: anyUser},
		"markAlertsRead":    {policy: anyUser},
		"clearAlerts":       {policy: anyUser},

		"getMachine":         {policy: anyGuest, prepare: machine},
		"renameMachine":      {policy: ownerOnly, prepare: machine, body: `{"name":"Office"}`},
		"deleteMachine":      {policy: ownerOnly, prepare: machine},
		"openPanel":          {policy: ownerOnly, prepare: machine, body: `{"panel":"system_settings"}`},
		"getSnapshot":        {policy: canView, prepare: (*fixture).sendSnapshot},
		"listAddressChanges": {policy: canView, prepare: machine},
		"getMetricHistory":   {policy: canView, prepare: machine, query: "?metric=cpu&range=hour"},

		"listScripts":    {policy: canViewOrRun, prepare: machine},
		"getScript":      {policy: canViewOrRun, prepare: script},
		"updateScript":   {policy: ownerOnly, prepare: script, body: `{"enabled":false}`},
		"listInstalls":   {policy: ownerOnly, prepare: machine},
		"installExample": {policy: ownerOnly, prepare: machine, body: `{"exampleId":"` + examples.ListIDs()[0] + `"}`},
		"runScript":      {policy: canRun, prepare: script},
		"listRuns":       {policy: canViewOrRun, prepare: machine, query: "?machineId={id}"},
		"getRun":         {policy: canViewOrRun, prepare: (*fixture).queueRun},
		"stopRun":        {policy: ownerOnly, prepare: (*fixture).queueRun},
		"deleteRuns":     {policy: ownerOnly, prepare: machine},

		"startTest": {policy: ownerOnly, prepare: machine, body: `{"type":"ssd"}`},
		"listTests": {policy: canView, prepare: machine},
		"stopTest":  {policy: ownerOnly, prepare: (*fixture).startSpeedTest},

		"requestPhoto":  {policy: canPhoto, prepare: machine},
		"listPhotos":    {policy: anyGuest, prepare: machine},
		"getPhotoImage": {policy: ownersImage, prepare: (*fixture).takePhoto},
		"deletePhoto":   {policy: ownerOnly, prepare: (*fixture).takePhoto},

		"addFavorite":    {policy: canView, prepare: machine, body: `{"kind":"wan_ip","machineId":"{id}"}`},
		"removeFavorite": {policy: ownersData, prepare: (*fixture).addFavorite},

		"listShares":  {policy: ownerOnly, prepare: machine},
		"createShare": {policy: ownerOnly, prepare: machine, body: `{"machineId":"{id}","canView":true,"canRun":true,"canPhoto":true}`},
		"updateShare": {policy: ownerOnly, prepare: (*fixture).createInvite, body: `{"canView":true,"canRun":true,"canPhoto":true}`},
		"revokeShare": {policy: ownerOnly, prepare: (*fixture).createInvite},

		"getPairingStatus":      {policy: anyAgent},
		"unpairAgent":           {policy: anyAgent},
		"listPeerMachines":      {policy: anyAgent},
		"startOwnTest":          {policy: anyAgent, body: `{"type":"ssd"}`},
		"openAgentSocket":       {policy: anyAgent, admittedStatus: 400},
		"requestPeerPhoto":      {policy: siblingOnly, prepare: machine},
		"uploadPhoto":           {policy: ownCommand, prepare: (*fixture).startPhoto, body: string(imageForm), contentType: imageFormType},
		"downloadSpeedTestData": {policy: ownSpeedTest, prepare: (*fixture).startSpeedTest, query: "?bytes=1"},
		"uploadSpeedTestData":   {policy: ownSpeedTest, prepare: (*fixture).startSpeedTest, body: "data", contentType: "application/octet-stream"},
	}
}
