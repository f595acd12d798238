package cli

import (
	"github.com/spf13/cobra"

	"hostdeck/agent/internal/control"
)

func newUnpairCommand(app *application) *cobra.Command {
	var isForced bool
	command := &cobra.Command{
		Use:   "unpair",
		Short: "Remove this computer from its account",
		Long: `Remove this computer from its account. The server deletes its history, photos and shares.
The scripts and their schedules stay on this computer.`,
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			_, err := callService(command.Context(), app, func(service control.Service) (struct{}, error) {
				return struct{}{}, service.Unpair(command.Context(), isForced)
			})
			if err == nil {
				printLine(command, "Unpaired. Your scripts stay on this computer.")
			}
			return err
		},
	}
	command.Flags().BoolVar(&isForced, "force", false, "forget the pairing even if the server cannot be reached")
	return command
}
