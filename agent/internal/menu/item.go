// Package menu is the menu bar without its rendering. Build is a pure function from the daemon's
// state to a tree of items, and Controller performs the items' actions.
package menu

// ActionKind names what a click does. Its comment gives the meaning of Action.Argument.
type ActionKind int

const (
	ActionNone      ActionKind = iota
	ActionCopy                 // The text.
	ActionOpenPanel            // A protocol.Panel.
	ActionOpenPath             // The path of an app, a directory or a file.
	ActionOpenVNC              // An IP address.
	ActionHideOtherApps
	ActionRequestPhoto // A machine id.
	ActionRunScript    // A script key.
	ActionStopScript   // A script key.
	ActionRemoveScript // A script key.
	ActionImportScript
	ActionImportShortcut
	ActionRunTest // A protocol.TestType.
	ActionStopTest
	ActionAddDirectory
	ActionRemoveDirectory // The path.
	ActionSetServerAddress
	ActionToggleCloudListing
	ActionToggleRemotePhotos
	ActionToggleAutostart
	ActionUnpair
	ActionStartDaemon
	ActionQuit
)

// Action is what a click on an item does. The zero value does nothing.
type Action struct {
	Kind     ActionKind
	Argument string
}

// ItemKind is how an item is drawn.
type ItemKind int

const (
	ItemPlain ItemKind = iota
	ItemCheckbox
	ItemSeparator
)

// Item is one row of the menu. A row with children opens a submenu on hover.
type Item struct {
	Kind      ItemKind
	Title     string
	IsChecked bool
	Action    Action
	Children  []Item
}

// IsEnabled is false for a row that only informs.
func (i Item) IsEnabled() bool {
	return i.Action.Kind != ActionNone || len(i.Children) > 0
}

var separator = Item{Kind: ItemSeparator}

func newLabel(title string) Item {
	return Item{Title: title}
}

func newButton(title string, kind ActionKind, argument string) Item {
	return Item{Title: title, Action: Action{Kind: kind, Argument: argument}}
}

func newCheckbox(title string, isChecked bool, kind ActionKind) Item {
	return Item{Kind: ItemCheckbox, Title: title, IsChecked: isChecked, Action: Action{Kind: kind}}
}

func newSubmenu(title string, children ...Item) Item {
	return Item{Title: title, Children: children}
}

// joinSections puts a separator between the sections that have items.
func joinSections(sections ...[]Item) []Item {
	var items []Item
	for _, section := range sections {
		if len(items) > 0 && len(section) > 0 {
			items = append(items, separator)
		}
		items = append(items, section...)
	}
	return items
}
