// Package scripts stores the scripts that the user imported, with the settings of each.
//
// Each script has a directory of its own, so a damaged file affects one script, and that script
// can be rebuilt from the path of its content:
//
//	scripts/KEY/script.json
//	scripts/KEY/KIND/FILE_NAME
package scripts

import (
	"hostdeck/server/protocol"
)

// Script is the content of script.json.
type Script struct {
	// Key is the name of the script's directory, and its id towards the server.
	Key  string              `json:"key"`
	Name string              `json:"name"`
	Kind protocol.ScriptKind `json:"kind"`
	// FileName is the base name of the content.
	FileName string `json:"fileName"`
	// One of SourcePath, ShortcutName and ExampleID says where the script came from.
	SourcePath   string  `json:"sourcePath"`
	ShortcutName string  `json:"shortcutName"`
	ExampleID    *string `json:"exampleId"`

	Settings protocol.ScriptSettings `json:"settings"`
	// AppliedRevision is the server's revision of Settings, or 0 if the server has sent none.
	AppliedRevision int `json:"appliedRevision"`
}

// IsCopy is false for an app and a shortcut, which are run where they are.
func (s Script) IsCopy() bool {
	return s.Kind != protocol.ScriptKindApp && s.Kind != protocol.ScriptKindShortcut
}

// ImportRequest names what to import. Exactly one of Path and Shortcut is set.
type ImportRequest struct {
	// Path is absolute.
	Path string `json:"path,omitempty"`
	// Shortcut is the name of a shortcut in the Shortcuts app.
	Shortcut string `json:"shortcut,omitempty"`
	// Name replaces the name that is derived from Path or Shortcut.
	Name string `json:"name,omitempty"`
}

// ImportResult is the stored script.
type ImportResult struct {
	Script Script `json:"script"`
	// Replaced is true when the import updated a script that came from the same source.
	Replaced bool `json:"replaced"`
}
