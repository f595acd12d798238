package menu

import (
	"fmt"

	"hostdeck/agent/internal/control"
	"hostdeck/server/protocol"
)

var titlesByTestType = map[protocol.TestType]string{
	protocol.TestTypeSpeed:  "Speed Test",
	protocol.TestTypeSsd:    "SSD Test",
	protocol.TestTypeStress: "Stress Test",
}

func buildScripts(scripts []control.ScriptState) Item {
	var runItems, removeItems []Item
	for _, script := range scripts {
		if script.Running {
			runItems = append(runItems, newButton("Stop "+script.Name, ActionStopScript, script.Key))
		} else {
			runItems = append(runItems, newButton("Run "+script.Name, ActionRunScript, script.Key))
		}
		removeItems = append(removeItems, newButton(script.Name+"…", ActionRemoveScript, script.Key))
	}
	if len(runItems) == 0 {
		runItems = []Item{newLabel("No scripts yet")}
	}
	editItems := []Item{
		newButton("Import a Script…", ActionImportScript, ""),
		newButton("Import a Shortcut…", ActionImportShortcut, ""),
		newSubmenu("Remove", removeItems...),
	}
	return newSubmenu("Scripts", joinSections(runItems, editItems)...)
}

func buildTests(running *control.TestState) Item {
	if running != nil {
		title := fmt.Sprintf("%s: %d%%", titlesByTestType[running.Type], running.Measurements.ProgressPct)
		return newSubmenu(title, newButton("Stop", ActionStopTest, ""))
	}
	return newSubmenu("Tests",
		newButton(titlesByTestType[protocol.TestTypeSpeed], ActionRunTest, string(protocol.TestTypeSpeed)),
		newButton(titlesByTestType[protocol.TestTypeSsd], ActionRunTest, string(protocol.TestTypeSsd)),
		newButton(titlesByTestType[protocol.TestTypeStress]+"…", ActionRunTest, string(protocol.TestTypeStress)),
	)
}
