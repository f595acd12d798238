package access_test

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/api"
	"hostdeck/server/internal/apitest"
)

type operation struct {
	method        string
	path          string
	successStatus int
}

func loadOperations(t *testing.T) map[string]operation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	operations := map[string]operation{}
	for path, item := range contract.Paths.Map() {
		for method, declared := range item.Operations() {
			// A status code sorts before "default".
			successStatus, err := strconv.Atoi(slices.Min(slices.Collect(maps.Keys(declared.Responses.Map()))))
			require.NoError(t, err)
			operations[declared.OperationID] = operation{method: method, path: path, successStatus: successStatus}
		}
	}
	return operations
}

func sendRequest(client *apitest.Client, operation operation, route route, id string) *apitest.Response {
	path := strings.ReplaceAll(operation.path+route.query, "{id}", id)
	if route.body == "" {
		return client.Do(operation.method, path, nil)
	}
	body := []byte(strings.ReplaceAll(route.body, "{id}", id))
	return client.Do(operation.method, path, body, "Content-Type", cmp.Or(route.contentType, "application/json"))
}

// checkRoute sends the request as each caller. A request that may have changed the fixture is
// followed by a new one.
func checkRoute(t *testing.T, server *apitest.Server, operation operation, route route) {
	t.Helper()
	var current *fixture
	var id string
	for role, expectedStatus := range route.policy {
		if current == nil {
			current = newFixture(t, server)
			if route.prepare != nil {
				id = route.prepare(current)
			}
		}
		if expectedStatus == ok {
			expectedStatus = cmp.Or(route.admittedStatus, operation.successStatus)
		}

		response := sendRequest(current.newClient(caller(role)), operation, route, id)

		assert.Equal(t, expectedStatus, response.Status, "%s %s as %s: %.200s", operation.method, operation.path, callerNames[role], response.Body)
		if operation.method != http.MethodGet && response.Status < http.StatusBadRequest {
			current = nil
		}
	}
}

func TestTableListsEveryOperationOfContract(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(loadOperations(t))), slices.Sorted(maps.Keys(buildRoutes(t))))
}

func TestEveryRouteAdmitsOnlyItsCallers(t *testing.T) {
	operations, routes := loadOperations(t), buildRoutes(t)
	operationIDsByMethod := map[string][]string{}
	for operationID, operation := range operations {
		operationIDsByMethod[operation.method] = append(operationIDsByMethod[operation.method], operationID)
	}

	for method, operationIDs := range operationIDsByMethod {
		t.Run(method, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			for _, operationID := range operationIDs {
				checkRoute(t, server, operations[operationID], routes[operationID])
			}
		})
	}
}
