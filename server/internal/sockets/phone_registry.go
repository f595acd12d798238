package sockets

import (
	"slices"
	"sync"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/events"
	"hostdeck/server/protocol"
)

type phoneConnection struct {
	*connection
	session auth.Session

	// The registry's mutex guards these fields.
	shownMachineID   string // What the phone asked to watch.
	watchedMachineID string // shownMachineID while the user may view it, otherwise empty.
}

// phoneRegistry holds the authenticated phones. It publishes changes of a machine's watch state
// under its mutex, which keeps those events in order.
type phoneRegistry struct {
	bus *events.Bus

	mutex         sync.RWMutex
	byUser        map[string][]*phoneConnection
	watcherCounts map[string]int // By machine id.
}

// add registers phone and sends firstEvent in one step. The phone refetches on that event, so
// it must miss no later one and receive no earlier one.
func (r *phoneRegistry) add(phone *phoneConnection, firstEvent protocol.PhoneEvent) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	phone.send(firstEvent)
	r.byUser[phone.session.UserID] = append(r.byUser[phone.session.UserID], phone)
}

func (r *phoneRegistry) remove(phone *phoneConnection) {
	r.setShownMachine(phone, "")
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID := phone.session.UserID
	r.byUser[userID] = slices.DeleteFunc(r.byUser[userID], func(other *phoneConnection) bool { return other == phone })
	if len(r.byUser[userID]) == 0 {
		delete(r.byUser, userID)
	}
}

func (r *phoneRegistry) isEmpty() bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.byUser) == 0
}

func (r *phoneRegistry) listAll() (phones []*phoneConnection) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, ofUser := range r.byUser {
		phones = append(phones, ofUser...)
	}
	return phones
}

func (r *phoneRegistry) listByUser(userID string) []*phoneConnection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.byUser[userID])
}

func (r *phoneRegistry) getShownMachine(phone *phoneConnection) string {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return phone.shownMachineID
}

func (r *phoneRegistry) setShownMachine(phone *phoneConnection, machineID string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if phone.shownMachineID != machineID {
		phone.shownMachineID = machineID
		r.moveWatch(phone, "")
	}
}

// setWatchAllowed records an authorization result, unless the phone has moved on meanwhile.
func (r *phoneRegistry) setWatchAllowed(phone *phoneConnection, machineID string, isAllowed bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	switch {
	case phone.shownMachineID != machineID:
	case isAllowed:
		r.moveWatch(phone, machineID)
	default:
		r.moveWatch(phone, "")
	}
}

func (r *phoneRegistry) moveWatch(phone *phoneConnection, machineID string) {
	previousID := phone.watchedMachineID
	if previousID == machineID {
		return
	}
	phone.watchedMachineID = machineID
	if previousID != "" {
		if r.watcherCounts[previousID]--; r.watcherCounts[previousID] == 0 {
			delete(r.watcherCounts, previousID)
			r.bus.Publish(events.Event{Kind: events.KindWatchEnded, MachineID: previousID})
		}
	}
	if machineID != "" {
		r.watcherCounts[machineID]++
		r.bus.Publish(events.Event{Kind: events.KindWatchStarted, MachineID: machineID})
	}
}

func (r *phoneRegistry) isWatched(machineID string) bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return r.watcherCounts[machineID] > 0
}

// renewWatch repeats the announcement that a local phone shows the machine, if one does.
func (r *phoneRegistry) renewWatch(machineID string) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	if r.watcherCounts[machineID] > 0 {
		r.bus.Publish(events.Event{Kind: events.KindWatchStarted, MachineID: machineID})
	}
}

// CountPhones returns the number of phones that are connected to this replica.
func (h *Hub) CountPhones() int {
	return len(h.phones.listAll())
}
