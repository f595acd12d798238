//go:build linux || cgo

package main

import (
	"slices"
	"sync/atomic"

	"fyne.io/systray"

	"hostdeck/agent/internal/menu"
)

// tray draws menu items with systray.
type tray struct {
	// onClick runs on a goroutine of its own.
	onClick func(menu.Action)
	rows    []*row
}

// row is a drawn menu.Item.
type row struct {
	// item is atomic because the row's click listener reads it.
	item atomic.Pointer[menu.Item]
	// handle is nil for a separator.
	handle   *systray.MenuItem
	children []*row
}

// render updates the rows in place where it can, because a rebuild closes an open submenu.
func (t *tray) render(items []menu.Item) {
	if !hasSameStructure(t.rows, items) {
		systray.ResetMenu()
		t.rows = t.addRows(nil, items)
	}
	updateRows(t.rows, items)
}

func hasSameStructure(rows []*row, items []menu.Item) bool {
	return slices.EqualFunc(rows, items, func(drawn *row, item menu.Item) bool {
		return drawn.item.Load().Kind == item.Kind && hasSameStructure(drawn.children, item.Children)
	})
}

// addRows adds to the top level when parent is nil.
func (t *tray) addRows(parent *systray.MenuItem, items []menu.Item) []*row {
	addSeparator, addPlain, addCheckbox := systray.AddSeparator, systray.AddMenuItem, systray.AddMenuItemCheckbox
	if parent != nil {
		addSeparator, addPlain, addCheckbox = parent.AddSeparator, parent.AddSubMenuItem, parent.AddSubMenuItemCheckbox
	}
	var rows []*row
	for _, item := range items {
		added := &row{}
		added.item.Store(&item)
		rows = append(rows, added)
		switch item.Kind {
		case menu.ItemSeparator:
			addSeparator()
			continue
		case menu.ItemCheckbox:
			added.handle = addCheckbox(item.Title, "", item.IsChecked)
		case menu.ItemPlain:
			added.handle = addPlain(item.Title, "")
		}
		go t.forwardClicks(added)
		added.children = t.addRows(added.handle, item.Children)
	}
	return rows
}

// forwardClicks returns when ResetMenu closes the channel.
func (t *tray) forwardClicks(clicked *row) {
	for range clicked.handle.ClickedCh {
		go t.onClick(clicked.item.Load().Action)
	}
}

func updateRows(rows []*row, items []menu.Item) {
	for index, drawn := range rows {
		item := items[index]
		previous := drawn.item.Swap(&item)
		if drawn.handle == nil {
			continue
		}
		if item.Title != previous.Title {
			drawn.handle.SetTitle(item.Title)
		}
		applyFlag(drawn.handle.Checked(), item.IsChecked, drawn.handle.Check, drawn.handle.Uncheck)
		applyFlag(!drawn.handle.Disabled(), item.IsEnabled(), drawn.handle.Enable, drawn.handle.Disable)
		updateRows(drawn.children, item.Children)
	}
}

// applyFlag skips a flag that is unchanged, because systray redraws on every call.
func applyFlag(current, expected bool, set, unset func()) {
	switch {
	case expected && !current:
		set()
	case !expected && current:
		unset()
	}
}
