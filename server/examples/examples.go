// Package examples is the example script library. The server lists it and the agent installs from
// its own copy, so script code never travels to a computer.
package examples

import (
	"embed"
	"slices"

	"hostdeck/server/protocol"
)

//go:embed sources
var sources embed.FS

// List returns every example in display order.
func List() []protocol.Example {
	examples := slices.Clone(catalog)
	for index := range examples {
		examples[index].Source = readSource(examples[index])
	}
	return examples
}

// ListIDs returns the id of every example.
func ListIDs() []string {
	ids := make([]string, len(catalog))
	for index, example := range catalog {
		ids[index] = example.ID
	}
	return ids
}

// Find returns the example with the given id.
func Find(id string) (protocol.Example, bool) {
	index := slices.IndexFunc(catalog, func(example protocol.Example) bool { return example.ID == id })
	if index < 0 {
		return protocol.Example{}, false
	}
	example := catalog[index]
	example.Source = readSource(example)
	return example, true
}

// GetFileName returns the name of the example's source file, with the extension of its kind.
func GetFileName(example protocol.Example) string {
	if example.Kind == protocol.ScriptKindApplescript {
		return example.ID + ".applescript"
	}
	return example.ID + ".sh"
}

func readSource(example protocol.Example) string {
	source, err := sources.ReadFile("sources/" + GetFileName(example))
	if err != nil {
		panic(err) // The catalog names a file that is not embedded.
	}
	return string(source)
}
