// Package broadcast wakes any number of goroutines when a value changes.
package broadcast

import "sync"

// Signal is a condition variable that works in a select statement. The zero value is ready to use.
type Signal struct {
	mutex   sync.Mutex
	channel chan struct{}
}

// Changed returns a channel that the next Notify closes. Call it before reading the value, so that
// no change is missed.
func (s *Signal) Changed() <-chan struct{} {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.channel == nil {
		s.channel = make(chan struct{})
	}
	return s.channel
}

// Notify wakes every waiter. It never blocks.
func (s *Signal) Notify() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.channel != nil {
		close(s.channel)
		s.channel = nil
	}
}
