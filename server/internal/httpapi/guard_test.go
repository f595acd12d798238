package httpapi

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/api"
	"hostdeck/server/protocol"
)

func TestEveryProblemCodeHasStatus(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)

	for _, code := range contract.Components.Schemas["ProblemCode"].Value.Enum {
		require.Contains(t, statusByCode, protocol.ProblemCode(code.(string)))
	}
}

func TestRateLimitsNameOperationsOfTheContract(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operationIDs []string
	for _, item := range contract.Paths.Map() {
		for _, operation := range item.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}

	require.Subset(t, operationIDs, slices.Concat(attemptOperations, unlimitedOperations))
}
