package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

func updateUser(user *apitest.User, fields map[string]any) protocol.User {
	return apitest.Decode[protocol.User](user.Put("/me", fields), http.StatusOK)
}

func getUser(client *apitest.Client) protocol.User {
	return apitest.Decode[protocol.User](client.Get("/me"), http.StatusOK)
}

func TestUpdateKeepsAbsentFields(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")
	updateUser(user, map[string]any{"botChatId": " -100200 "})

	updated := updateUser(user, map[string]any{"displayName": "Ann\r\nLee"})

	require.Equal(t, "Ann Lee", updated.DisplayName)
	require.Equal(t, new("-100200"), updated.BotChatID)
}

func TestNullClearsField(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")
	updateUser(user, map[string]any{"botChatId": "@channel", "pushToken": "token", "pushPlatform": "ios"})

	updated := updateUser(user, map[string]any{"botChatId": nil, "pushToken": nil})

	require.Nil(t, updated.BotChatID)
	require.Nil(t, updated.PushToken)
}

func TestInvalidFieldChangesNothing(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	user.Put("/me", map[string]any{"displayName": "Bob", "botChatId": "not a chat"}).RequireFieldError("botChatId")

	require.Equal(t, "Ann", getUser(user.Client).DisplayName)
}

func TestPushTokenNeedsPlatform(t *testing.T) {
	apitest.NewServer(t).SignUp("Ann").Put("/me", map[string]any{"pushToken": "token"}).RequireFieldError("pushPlatform")
}

func TestPushTokenBelongsToOneSession(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	updateUser(user, map[string]any{"pushToken": "token", "pushPlatform": "ios"})

	require.Nil(t, getUser(user.SignIn()).PushToken)
}

func TestPushTokenMovesToTheLatestAccount(t *testing.T) {
	server := apitest.NewServer(t)
	first, second := server.SignUp("Ann"), server.SignUp("Bob")
	fields := map[string]any{"pushToken": "token", "pushPlatform": "android"}
	updateUser(first, fields)

	require.Equal(t, new("token"), updateUser(second, fields).PushToken)

	require.Nil(t, getUser(first.Client).PushToken)
}
