package cli

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"
)

// unknownValue stands for a value that is null.
const unknownValue = "-"

func addJSONFlag(command *cobra.Command) *bool {
	return command.Flags().Bool("json", false, "print JSON")
}

func printJSON(command *cobra.Command, value any) error {
	encoder := json.NewEncoder(command.OutOrStdout())
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}

func printTable(command *cobra.Command, rows [][]string) error {
	const columnGap = 2
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, columnGap, ' ', 0)
	for _, row := range rows {
		fmt.Fprintln(table, strings.Join(row, "\t"))
	}
	return table.Flush()
}

func printLine(command *cobra.Command, format string, arguments ...any) {
	fmt.Fprintf(command.OutOrStdout(), format+"\n", arguments...)
}

func parseSwitch(value string) (bool, error) {
	switch strings.ToLower(strings.TrimSpace(value)) {
	case "on", "true", "yes":
		return true, nil
	case "off", "false", "no":
		return false, nil
	default:
		return false, usageError{fmt.Errorf("%q is neither on nor off", value)}
	}
}

func formatSwitch(isOn bool) string {
	if isOn {
		return "on"
	}
	return "off"
}

func formatOptional(value *string) string {
	if value == nil {
		return unknownValue
	}
	return *value
}

// resolvePath makes path absolute for the daemon, and expands a ~ that the shell left in quotes.
func resolvePath(path string) (string, error) {
	if relativePath, found := strings.CutPrefix(path, "~/"); found {
		homeDirectory, err := os.UserHomeDir()
		return filepath.Join(homeDirectory, relativePath), err
	}
	return filepath.Abs(path)
}
