package cli

import (
	"cmp"

	"github.com/spf13/cobra"
)

func newMachinesCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:   "machines",
		Short: "List the other machines of your account",
		Args:  cobra.NoArgs,
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, _ []string) error {
		peers, err := app.newClient().ListPeers(command.Context())
		if err != nil {
			return err
		}
		if *isJSON {
			return printJSON(command, peers)
		}
		if len(peers) == 0 {
			printLine(command, "Your account has no other machines.")
			return nil
		}
		rows := [][]string{{"NAME", "STATE", "WAN IP", "LAN IP", "SCREEN SHARING", "PHOTOS"}}
		for _, peer := range peers {
			state := "offline"
			if peer.Online {
				state = "online"
			}
			rows = append(rows, []string{
				peer.Name, state, formatOptional(cmp.Or(peer.WanIP, peer.WanIpv6)), formatOptional(peer.LanIP),
				formatSwitch(peer.VncAvailable), formatSwitch(peer.PhotosEnabled),
			})
		}
		return printTable(command, rows)
	}
	return command
}

func newPhotoCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:     "photo MACHINE",
		Short:   "Take a photo with another machine of your account",
		Long:    "Take a photo with another machine of your account, given by name or id. The photo appears in the app.",
		Example: `  hostdeck-agent photo "Mac Studio"`,
		Args:    cobra.ExactArgs(1),
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, arguments []string) error {
		photo, err := app.newClient().RequestPhoto(command.Context(), arguments[0])
		if err != nil {
			return err
		}
		if *isJSON {
			return printJSON(command, photo)
		}
		printLine(command, "Photo requested. It will appear under Photos in the app.")
		return nil
	}
	return command
}
