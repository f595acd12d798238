package cli

import (
	"context"
	"fmt"
	"net/netip"
	"strings"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/desktop"
	"hostdeck/server/protocol"
)

func newCopyCommand(app *application) *cobra.Command {
	return newGroupCommand("copy", "Copy an address of this computer to the clipboard",
		newCopyAddressCommand(app, "wan", "public IPv4", func(addresses protocol.Addresses) *string { return addresses.WanIP }),
		newCopyAddressCommand(app, "ipv6", "public IPv6", func(addresses protocol.Addresses) *string { return addresses.WanIpv6 }),
		newCopyAddressCommand(app, "lan", "local", func(addresses protocol.Addresses) *string { return addresses.LanIP }),
	)
}

func newCopyAddressCommand(app *application, name, description string, selectAddress func(protocol.Addresses) *string) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: "Copy the " + description + " address",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			state, err := app.newClient().GetState(command.Context())
			if err != nil {
				return err
			}
			address := selectAddress(state.Info.Addresses)
			if address == nil {
				return fmt.Errorf("the %s address is unknown", description)
			}
			if err := desktop.CopyText(command.Context(), *address); err != nil {
				return err
			}
			printLine(command, "Copied %s.", *address)
			return nil
		},
	}
}

func newVNCCommand(app *application) *cobra.Command {
	return &cobra.Command{
		Use:     "vnc MACHINE",
		Short:   "Share the screen of another machine",
		Long:    "Open Screen Sharing with another machine of your account, given by name or id, or with an IP address.",
		Example: `  hostdeck-agent vnc "Mac Studio"`,
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			address, err := app.resolveVNCAddress(command.Context(), strings.TrimSpace(arguments[0]))
			if err != nil {
				return err
			}
			return desktop.OpenVNC(command.Context(), address)
		},
	}
}

func (app *application) resolveVNCAddress(ctx context.Context, machine string) (string, error) {
	if _, err := netip.ParseAddr(machine); err == nil {
		return machine, nil
	}
	peers, err := app.newClient().ListPeers(ctx)
	if err != nil {
		return "", err
	}
	peer, err := control.FindPeer(peers, machine)
	if err != nil {
		return "", err
	}
	if !peer.VncAvailable || peer.LanIP == nil {
		return "", fmt.Errorf("%s does not offer screen sharing", peer.Name)
	}
	return *peer.LanIP, nil
}
