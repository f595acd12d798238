package main

import (
	"bufio"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/godbus/dbus/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// startPrivateBus returns the address of a session bus that ends with the test.
func startPrivateBus(t *testing.T) string {
	t.Helper()
	bus := exec.CommandContext(t.Context(), "dbus-daemon", "--session", "--nofork", "--print-address",
		"--address=unix:path="+filepath.Join(t.TempDir(), "bus"))
	output, err := bus.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, bus.Start(), "this test needs the dbus package")
	t.Cleanup(func() { _ = bus.Wait() })
	address, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(t, err)
	return strings.TrimSpace(address)
}

// layoutNode is an item of the com.canonical.dbusmenu interface.
type layoutNode struct {
	ID         int32
	Properties map[string]dbus.Variant
	Children   []dbus.Variant
}

// menuClient reads and clicks a tray menu as a desktop panel does.
type menuClient struct {
	t      *testing.T
	object dbus.BusObject
}

// readItems returns every item by its titles from the top level down, separated by " > ".
func (c menuClient) readItems() (map[string]layoutNode, error) {
	var revision uint32
	var root layoutNode
	err := c.object.Call("com.canonical.dbusmenu.GetLayout", 0, int32(0), int32(-1), []string{}).Store(&revision, &root)
	if err != nil {
		return nil, err
	}
	items := map[string]layoutNode{}
	return items, collectItems(root, "", items)
}

func collectItems(parent layoutNode, prefix string, items map[string]layoutNode) error {
	for _, variant := range parent.Children {
		var child layoutNode
		if err := dbus.Store([]any{variant.Value()}, &child); err != nil {
			return err
		}
		title, _ := child.Properties["label"].Value().(string)
		items[prefix+title] = child
		if err := collectItems(child, prefix+title+" > ", items); err != nil {
			return err
		}
	}
	return nil
}

func (c menuClient) waitUntil(check func(t *assert.CollectT, items map[string]layoutNode)) {
	c.t.Helper()
	require.EventuallyWithT(c.t, func(t *assert.CollectT) {
		items, err := c.readItems()
		require.NoError(t, err)
		check(t, items)
	}, waitTimeout, pollInterval)
}

func (c menuClient) waitForItem(titles string) {
	c.t.Helper()
	c.waitUntil(func(t *assert.CollectT, items map[string]layoutNode) { assert.Contains(t, items, titles) })
}

// click repeats when the menu was rebuilt meanwhile, because the click may then have met a removed item.
func (c menuClient) click(titles string, hasTakenEffect func() bool) {
	c.t.Helper()
	var clickedID int32
	require.EventuallyWithT(c.t, func(t *assert.CollectT) {
		items, err := c.readItems()
		if hasTakenEffect() {
			return
		}
		require.NoError(t, err)
		require.Contains(t, items, titles)
		if id := items[titles].ID; id != clickedID {
			clickedID = id
			require.NoError(t, c.object.Call("com.canonical.dbusmenu.Event", 0, id, "clicked", dbus.MakeVariant(""), uint32(0)).Err)
		}
		t.Errorf("the click on %q has had no effect", titles)
	}, waitTimeout, pollInterval)
}
