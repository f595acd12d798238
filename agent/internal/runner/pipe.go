package runner

import (
	"errors"
	"io"
	"os"
	"syscall"
	"time"
)

// pipeCapacity is the default on Linux and the maximum on macOS.
const pipeCapacity = 64 << 10

// copyOutput copies pipe to output until end of file or the pipe's read deadline, then closes done.
// After the deadline it discards what a background process writes, which would otherwise get SIGPIPE.
func copyOutput(pipe *os.File, output io.Writer, done chan<- struct{}) {
	defer pipe.Close()
	// The wrapper hides File.WriteTo, which would allocate a larger buffer of its own.
	_, err := io.CopyBuffer(output, struct{ io.Reader }{pipe}, make([]byte, 4<<10))
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		close(done)
		return
	}
	_ = pipe.SetReadDeadline(time.Time{})
	_, _ = output.Write(readBuffered(pipe))
	close(done)
	_, _ = io.Copy(io.Discard, pipe)
}

// readBuffered returns what pipe holds now, without waiting. On a loaded computer the deadline can
// pass before the script's last output is read.
func readBuffered(pipe *os.File) []byte {
	connection, err := pipe.SyscallConn()
	if err != nil {
		return nil
	}
	buffer := make([]byte, pipeCapacity)
	byteCount := 0
	_ = connection.Read(func(descriptor uintptr) bool {
		// An empty pipe gives EAGAIN and a count of -1.
		byteCount, _ = syscall.Read(int(descriptor), buffer)
		return true
	})
	return buffer[:max(byteCount, 0)]
}
