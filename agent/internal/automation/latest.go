package automation

// latest is a channel that holds only the newest value, so a sender never waits for the receiver.
type latest[T any] chan T

func newLatest[T any]() latest[T] {
	return make(latest[T], 1)
}

func (l latest[T]) put(value T) {
	for {
		select {
		case l <- value:
			return
		case <-l:
		}
	}
}
