package sensors

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
)

func TestSamplerReadsThisComputer(t *testing.T) {
	sampler := NewSampler(clockwork.NewRealClock())
	sampler.SetWatched(true)
	go sampler.Run(t.Context(), Handlers{})

	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		snapshot := sampler.GetSnapshot()
		assert.NotNil(t, snapshot.CPUPct)
		assert.NotNil(t, snapshot.MemUsedGb)
		assert.NotNil(t, snapshot.StorageFreeGb)
		assert.NotNil(t, snapshot.UptimeSec)
		assert.NotEmpty(t, snapshot.TopApps)
	}, time.Minute, 100*time.Millisecond)
}
